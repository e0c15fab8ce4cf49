import { useEffect, type ReactElement } from 'react';
import type { Offer } from '../../api/pro/offer';
import type { ScreenProps } from '../../navigation/routes';
import { useBooks } from '../books/books';
import { Key } from '../ui/Key';
import { Cells, Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Screen } from '../screen/Screen';
import { Text } from '../ui/Text';
import { useToast } from '../screen/toast';
import { BENEFITS, Benefits } from './Benefits';
import { useBilling } from './BillingProvider';
import { LegalLinks } from './LegalLinks';
import { PriceDisplay } from './PriceDisplay';
import { TestStoreControls, TestStoreLabel } from './TestStore';
import { useOffer } from './useOffer';
import { useStanding } from './useStanding';
import { useStoreAction } from './useStoreAction';

function renewalTerms({ price, period }: Offer, storeName: string): string {
  return (
    `${price} is charged to your ${storeName} account now, and again every ${period} until you ` +
    'cancel. Cancel under Settings, Manage subscription, at least 24 hours before it renews.'
  );
}

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const limit = route.params?.limit;
  const { store } = useBooks().device;
  const billing = useBilling();
  const toast = useToast();
  const { offer, reload } = useOffer();
  const { run, running, notice, reached: storeAnswered } = useStoreAction();
  useEffect(() => {
    if (offer) {
      storeAnswered();
    }
  }, [offer, storeAnswered]);
  const standing = useStanding().data;
  const isPro = standing !== undefined && standing.kind !== 'free';
  const reached = limit && BENEFITS[limit]?.reached;

  // The store can answer after the owner has gone elsewhere.
  const close = () => navigation.isFocused() && navigation.goBack();
  const welcome = () => {
    toast('Pro is on. Thank you!');
    close();
  };
  const buy = async () => {
    const outcome = offer && (await run('buy', () => billing.buy(offer)));
    if (outcome === 'pro') {
      welcome();
    } else if (outcome === 'cancelled') {
      close();
    }
  };
  const restore = async () => {
    const outcome = await run('restore', billing.restore);
    if (outcome === 'pro') {
      welcome();
    } else if (outcome !== 'unavailable' && offer === null) {
      reload();
    }
  };

  const footer =
    isPro && !running ? (
      <Key label="Continue" tone="main" shape="large" onPress={close} />
    ) : (
      <>
        {notice}
        <TestStoreLabel />
        <Cells min={70}>
          <Key
            label="Restore"
            shape="large"
            busy={running === 'restore'}
            disabled={running === 'buy'}
            onPress={restore}
          />
          <Key
            label="Buy"
            tone="main"
            shape="large"
            busy={running === 'buy'}
            disabled={!offer || running === 'restore'}
            onPress={buy}
          />
        </Cells>
      </>
    );

  return (
    <Screen title="Upgrade to Pro" footer={footer}>
      <Column gap="md">
        {reached && !isPro ? <Notice tone="warning" icon="lock-outline" text={reached} /> : null}
        <PriceDisplay offer={offer} isPro={isPro} />
        {offer === null && !isPro && <Key label="Try again" icon="refresh" onPress={reload} />}
        <Benefits reached={isPro ? undefined : limit} />
        <Text variant="caption" color="muted">
          The app works without Pro, and your records stay yours if it ends.
          {offer && !isPro ? ` ${renewalTerms(offer, store.name)}` : ''}
        </Text>
        <LegalLinks />
        <TestStoreControls onChange={reload} />
      </Column>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Standing } from '../../api/pro/entitlement';
import { dayOf } from '../../api/value/day';
import type { Format } from '../../api/value/format';
import { useFormat } from '../books/business';
import { Key } from '../ui/Key';
import { Cells, Panel, Section } from '../ui/Layout';
import { Loaded } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { useToast } from '../screen/toast';
import { useBilling } from './BillingProvider';
import { TestStoreLabel } from './TestStore';
import { useStanding } from './useStanding';
import { useStoreAction } from './useStoreAction';

function describe(standing: Standing, format: Format): string {
  if (standing.kind === 'free') {
    const { itemsLeft, pdfsLeft } = standing.plan;
    const items = format.count(itemsLeft, 'more item');
    return `Room for ${items}. ${format.count(pdfsLeft, 'PDF invoice')} left this month.`;
  }
  const day = standing.until && format.day(dayOf(standing.until));
  switch (standing.kind) {
    case 'renewing':
      return day ? `Renews on ${day}.` : 'Renews every month.';
    case 'ending':
      return day ? `Ends on ${day}.` : 'Ends with the month that you have paid for.';
    case 'unconfirmed':
      return `The store hasn't confirmed a renewal. Unless it does, Pro ends on ${day}.`;
  }
}

export function ProSection(): ReactElement {
  const navigation = useNavigation();
  const billing = useBilling();
  const format = useFormat();
  const toast = useToast();
  const query = useStanding();
  const { run, running, notice } = useStoreAction();

  const restore = async () =>
    (await run('restore', billing.restore)) === 'pro' && toast('Pro is restored.');
  const manage = async () =>
    (await billing.manage()) || toast("Couldn't open the store; try again");

  return (
    <Section title="Pro">
      <Loaded query={query}>
        {standing => (
          <>
            <Panel gap="xs" accessible>
              <Text variant="strong">
                {standing.kind === 'free' ? 'Free plan' : 'You have Pro'}
              </Text>
              <Text color="muted">{describe(standing, format)}</Text>
            </Panel>
            {standing.kind === 'free' && (
              <Key
                label="Upgrade"
                icon="star-four-points-outline"
                onPress={() => navigation.navigate('Paywall')}
              />
            )}
          </>
        )}
      </Loaded>
      {/* Manage stays on the free plan too: it is where a failed payment is put right. */}
      <Cells min={150}>
        <Key label="Restore purchases" shape="small" busy={running !== null} onPress={restore} />
        <Key label="Manage subscription" shape="small" onPress={manage} />
      </Cells>
      {notice}
      <TestStoreLabel />
      <Key
        label="Terms of use"
        tone="quiet"
        shape="small"
        onPress={() => navigation.navigate('Terms')}
      />
    </Section>
  );
}

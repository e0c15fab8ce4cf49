import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { chooseLogo, getLogo, removeLogo } from '../../api/business/logo';
import { useRead } from '../books/books';
import { Labelled } from '../form/Field';
import { useJob } from '../job/useJob';
import { useAsk } from '../screen/ask';
import { Key } from '../ui/Key';
import { Cells, Column } from '../ui/Layout';
import { radius, space } from '../ui/theme';

/** It is saved as soon as it is chosen, apart from the form around it. */
export function LogoField(): ReactElement {
  const { data: logo } = useRead(['logo'], getLogo);
  const { run, label: working, problem } = useJob();
  const ask = useAsk();
  const choose = () => run({ label: 'Logo', failure: "Couldn't open that picture." }, chooseLogo);
  const remove = async () => {
    const answer = await ask({
      title: 'Remove the logo?',
      text: 'Invoices that you have already shared keep it.',
      answers: [{ label: 'Remove', tone: 'danger' }],
    });
    if (answer) {
      await run({ label: 'Logo', failure: "Couldn't remove the logo." }, removeLogo);
    }
  };
  return (
    <Labelled
      label="Logo"
      hint={logo ? 'Saved. It heads your new invoices.' : 'A PNG or JPEG, to head your invoices.'}
      error={problem ?? undefined}
    >
      <Column gap="sm">
        {logo && (
          <View style={styles.paper}>
            <Image
              alt="Your logo"
              source={{ uri: logo.source }}
              resizeMode="contain"
              style={styles.logo}
            />
          </View>
        )}
        <Cells>
          <Key
            label={logo ? 'Change logo' : 'Add logo'}
            icon={logo ? undefined : 'image-outline'}
            busy={working !== null}
            onPress={choose}
          />
          {logo && <Key label="Remove logo" tone="danger" onPress={remove} />}
        </Cells>
      </Column>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  // White in both schemes, as the page that it prints on is.
  paper: { backgroundColor: '#FFFFFF', borderRadius: radius.md, padding: space.md },
  logo: { height: 64, width: '100%' },
});

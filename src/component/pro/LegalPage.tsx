import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Key } from '../ui/Key';
import { Panel, Section } from '../ui/Layout';
import { Screen } from '../screen/Screen';
import { Text } from '../ui/Text';
import { useToast } from '../screen/toast';
import type { LegalText } from './legalText';

interface Props {
  title: string;
  text: LegalText;
  /** Addresses by label. One that is null gets no key. */
  links: Record<string, string | null>;
}

export function LegalPage({ title, text, links }: Props): ReactElement {
  const toast = useToast();
  const open = (url: string) => Linking.openURL(url).catch(() => toast(`Couldn't open ${url}`));
  return (
    <Screen title={title}>
      <Panel>
        <Text variant="strong">{text.summary}</Text>
      </Panel>
      {text.sections.map(section => (
        <Section key={section.title} title={section.title}>
          {section.paragraphs.map(paragraph => (
            <Text key={paragraph} color="muted">
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
      {Object.entries(links).map(
        ([label, url]) =>
          url !== null && (
            <Key key={label} label={label} icon="open-in-new" onPress={() => open(url)} />
          ),
      )}
    </Screen>
  );
}

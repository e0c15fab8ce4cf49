import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Linking, Platform } from 'react-native';
import { useBooks, useRead } from '../books/books';
import { Key } from '../ui/Key';
import { Panel, Section } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { useToast } from '../screen/toast';
import { Toggle } from '../ui/Toggle';
import type { SectionProps } from './SettingsSections';

function Blocked() {
  const toast = useToast();
  const inBrowser = Platform.OS === 'web';
  const where = inBrowser ? "the browser's site settings" : "your device's settings";
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      text={`Notifications are blocked. Allow them in ${where}. Until then, only the badge shows.`}
    >
      {!inBrowser && (
        <Key
          label="Open settings"
          shape="small"
          onPress={() => Linking.openSettings().catch(() => toast("Couldn't open the settings"))}
        />
      )}
    </Notice>
  );
}

export function NotificationSection({ control }: SectionProps): ReactElement {
  const { notifications } = useBooks().device;
  const { field } = useController({ control, name: 'lowStockNotify' });
  // Read again on return to the foreground, as from the system's settings.
  const allowed = useRead(['notificationsAllowed'], () => notifications.isAllowed());
  // Android reports "never asked" as denied, so only asking tells the two apart.
  const [refused, setRefused] = useState(false);
  const ask = async () => {
    setRefused(!(await notifications.ask().catch(() => false)));
    allowed.refetch();
  };
  const silent = field.value && allowed.data === false;

  return (
    <Section title="Alerts">
      <Panel>
        <Toggle
          label="Low-stock notifications"
          hint="One message when an item runs low."
          value={field.value}
          onChange={on => {
            field.onChange(on);
            if (on) {
              ask();
            }
          }}
        />
        {silent && refused && <Blocked />}
        {silent && !refused && (
          <Notice icon="bell-outline" text="Notifications need your permission first.">
            <Key label="Allow notifications" shape="small" onPress={ask} />
          </Notice>
        )}
      </Panel>
    </Section>
  );
}

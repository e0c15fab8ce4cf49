import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { callUrl, emailUrl } from '../../api/customer/contact';
import type { Customer } from '../../api/customer/findCustomers';
import { Key } from '../common/Key';
import { Cells, Column, Panel } from '../common/Layout';
import { Text } from '../common/Text';
import { useToast } from '../common/toast';

// iOS also reports a failure when the owner cancels its "Call?" question.
const NO_CALL = "The call didn't start. This device may not be able to make calls";
const NO_EMAIL = 'No email app is set up on this device';

export function CustomerContact({ customer }: { customer: Customer }): ReactElement | null {
  const { phone, email, address, notes } = customer;
  const toast = useToast();
  const open = (url: string, failure: string) => Linking.openURL(url).catch(() => toast(failure));
  const call = callUrl(phone);
  const details = Object.entries({ Phone: phone, Email: email, Address: address, Notes: notes });
  const known = details.filter(([, text]) => text !== '');
  if (known.length === 0) {
    return null;
  }
  return (
    <Panel>
      <Cells min={150}>
        {known.map(([label, text]) => (
          <Column key={label}>
            <Text variant="label" color="muted">
              {label}
            </Text>
            <Text selectable>{text}</Text>
          </Column>
        ))}
      </Cells>
      {call || email ? (
        <Cells min={100}>
          {call && (
            <Key
              label="Call"
              icon="phone-outline"
              shape="small"
              onPress={() => open(call, NO_CALL)}
            />
          )}
          {email !== '' && (
            <Key
              label="Email"
              icon="email-outline"
              shape="small"
              onPress={() => open(emailUrl(email), NO_EMAIL)}
            />
          )}
        </Cells>
      ) : null}
    </Panel>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Key } from '../ui/Key';
import { Cells } from '../ui/Layout';

const DESTINATIONS = [
  ['Items', 'Items', 'tag-outline'],
  ['Stock', 'Stock', 'package-variant-closed'],
  ['Sales', 'Sales', 'receipt-text-outline'],
  ['Customers', 'Customers', 'account-multiple-outline'],
  ['Expenses', 'Expenses', 'wallet-outline'],
  ['Reports', 'Reports', 'chart-box-outline'],
  ['CloseDay', 'Close the day', 'cash-lock'],
  ['Settings', 'Settings', 'cog-outline'],
] as const;

export function Destinations(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Cells min={76}>
      {DESTINATIONS.map(([route, label, icon]) => (
        <Key
          key={route}
          label={label}
          icon={icon}
          shape="stacked"
          style={styles.key}
          onPress={() => navigate(route)}
        />
      ))}
    </Cells>
  );
}

const styles = StyleSheet.create({
  key: { flexGrow: 1, minHeight: 68, gap: 0, paddingHorizontal: 0 },
});

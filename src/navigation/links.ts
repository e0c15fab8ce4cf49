import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Routes } from './routes';

const withId = (path: string) => ({ path, parse: { id: Number } });

/** Each screen's address in the browser. Phones take no links from outside. */
export function linksFrom(first: 'Home' | 'Onboarding'): LinkingOptions<Routes> {
  return {
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: {
      initialRouteName: first,
      screens: {
        Onboarding: 'welcome',
        Home: '',
        Items: 'items',
        ItemEdit: withId('item/:id?'),
        ReceiveStock: withId('item/:id/receive'),
        StockHistory: withId('item/:id/history'),
        NewSale: 'new-sale',
        Sales: { path: 'sales', parse: { unpaid: text => text === 'true', customerId: Number } },
        SaleDetail: withId('sale/:id'),
        Invoice: withId('sale/:id/invoice'),
        Customers: 'customers',
        CustomerDetail: withId('customer/:id'),
        CustomerEdit: withId('edit-customer/:id?'),
        Expenses: 'expenses',
        ExpenseEdit: withId('expense/:id?'),
        Categories: 'categories',
        Reports: 'reports',
        Export: 'export',
        Import: 'import',
        Restore: 'restore',
        Settings: 'settings',
        Paywall: 'pro',
        Privacy: 'privacy',
        Terms: 'terms',
      },
    },
  };
}

import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { readPeriod, writePeriod } from './periodLink';
import type { Routes } from './routes';

const withId = (path: string) => ({ path, parse: { id: Number } });
const withPeriod = (path: string, parse = {}) => ({
  path,
  parse: { ...parse, period: readPeriod },
  stringify: { period: writePeriod },
});
const isTrue = (text: string) => text === 'true';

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
        Sales: withPeriod('sales', { unpaid: isTrue, customerId: Number }),
        SaleDetail: withId('sale/:id'),
        Invoice: withId('sale/:id/invoice'),
        Customers: 'customers',
        CustomerDetail: withId('customer/:id'),
        CustomerEdit: withId('edit-customer/:id?'),
        Expenses: withPeriod('expenses'),
        ExpenseEdit: withId('expense/:id?'),
        Categories: 'categories',
        Reports: withPeriod('reports'),
        Export: withPeriod('export', { everything: isTrue }),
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

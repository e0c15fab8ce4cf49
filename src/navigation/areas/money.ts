import type { Period } from '../../api/value/day';
import { onDemand } from '../../component/ui/onDemand';
import { isTrue, withId, withPeriod, type Area } from '../area';

export type MoneyRoutes = {
  Sales: { unpaid?: boolean; customerId?: number; period?: Period } | undefined;
  SaleDetail: { id: number };
  Customers: undefined;
  CustomerDetail: { id: number };
  CustomerEdit: { id?: number } | undefined;
};

export const money = {
  Sales: {
    link: withPeriod('sales', { unpaid: isTrue, customerId: Number }),
    screen: onDemand(async () => (await import('../../component/sale/SalesScreen')).SalesScreen),
  },
  SaleDetail: {
    link: withId('sale/:id'),
    screen: onDemand(
      async () => (await import('../../component/sale/SaleDetailScreen')).SaleDetailScreen,
    ),
  },
  Customers: {
    link: 'customers',
    screen: onDemand(
      async () => (await import('../../component/account/CustomersScreen')).CustomersScreen,
    ),
  },
  CustomerDetail: {
    link: withId('customer/:id'),
    screen: onDemand(
      async () =>
        (await import('../../component/account/CustomerDetailScreen')).CustomerDetailScreen,
    ),
  },
  CustomerEdit: {
    link: withId('edit-customer/:id?'),
    screen: onDemand(
      async () => (await import('../../component/customer/CustomerEditScreen')).CustomerEditScreen,
    ),
  },
} satisfies Area<MoneyRoutes>;

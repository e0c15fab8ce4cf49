import type { Day, Period } from '../../api/value/day';
import { onDemand } from '../../component/ui/onDemand';
import { isTrue, withId, withPeriod, type Area } from '../area';

export type MoneyRoutes = {
  Sales: { unpaid?: boolean; method?: string; customerId?: number; period?: Period } | undefined;
  SaleDetail: { id: number };
  Customers: undefined;
  CustomerDetail: { id: number };
  CustomerEdit: { id?: number } | undefined;
  Debtors: { overdue?: boolean } | undefined;
  /** For a sale, for a customer's account, or to correct a payment. `refund` pays credit back. */
  TakePayment: { saleId?: number; customerId?: number; paymentId?: number; refund?: boolean };
  /** From a sale, or with none. */
  Return: { saleId?: number } | undefined;
  CloseDay: { day?: Day } | undefined;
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
  Debtors: {
    link: { path: 'owed', parse: { overdue: isTrue } },
    screen: onDemand(
      async () => (await import('../../component/account/DebtorsScreen')).DebtorsScreen,
    ),
  },
  TakePayment: {
    link: {
      path: 'payment',
      parse: { saleId: Number, customerId: Number, paymentId: Number, refund: isTrue },
    },
    screen: onDemand(
      async () => (await import('../../component/payment/PaymentScreen')).PaymentScreen,
    ),
  },
  Return: {
    link: { path: 'return/:saleId?', parse: { saleId: Number } },
    screen: onDemand(async () => (await import('../../component/sale/ReturnScreen')).ReturnScreen),
  },
  CloseDay: {
    link: 'close-day',
    screen: onDemand(
      async () => (await import('../../component/payment/CloseDayScreen')).CloseDayScreen,
    ),
  },
} satisfies Area<MoneyRoutes>;

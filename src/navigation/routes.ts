import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ItemFilter } from '../api/item/findItems';
import type { Limit } from '../api/pro/limits';
import type { Period } from '../api/value/day';

export type Routes = {
  Onboarding: undefined;
  Home: undefined;
  Items: { filter?: ItemFilter } | undefined;
  ItemEdit: { id?: number; barcode?: string } | undefined;
  ReceiveStock: { id: number };
  StockHistory: { id: number };
  NewSale: undefined;
  Sales: { unpaid?: boolean; customerId?: number; period?: Period } | undefined;
  SaleDetail: { id: number };
  Invoice: { id: number };
  Customers: undefined;
  CustomerDetail: { id: number };
  CustomerEdit: { id?: number } | undefined;
  Expenses: { period?: Period } | undefined;
  ExpenseEdit: { id?: number } | undefined;
  Categories: undefined;
  Reports: { period?: Period } | undefined;
  Export: { period?: Period; everything?: boolean } | undefined;
  Import: undefined;
  Restore: undefined;
  Settings: undefined;
  Paywall: { limit?: Limit } | undefined;
  Privacy: undefined;
  Terms: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

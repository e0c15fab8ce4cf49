import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ItemFilter } from '../api/item/findItems';
import type { Limit } from '../api/pro/limits';

export type Routes = {
  Onboarding: undefined;
  Home: undefined;
  Items: { filter?: ItemFilter } | undefined;
  ItemEdit: { id?: number; barcode?: string } | undefined;
  ReceiveStock: { id: number };
  StockHistory: { id: number };
  NewSale: undefined;
  Sales: { unpaid?: boolean; customerId?: number } | undefined;
  SaleDetail: { id: number };
  Invoice: { id: number };
  Customers: undefined;
  CustomerDetail: { id: number };
  CustomerEdit: { id?: number } | undefined;
  Expenses: undefined;
  ExpenseEdit: { id?: number } | undefined;
  Categories: undefined;
  Reports: undefined;
  Export: undefined;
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

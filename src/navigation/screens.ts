import type { ComponentType } from 'react';
import { onDemand } from '../component/common/onDemand';
import { CategoriesScreen } from '../component/expense/CategoriesScreen';
import { CustomerDetailScreen } from '../component/customer/CustomerDetailScreen';
import { CustomerEditScreen } from '../component/customer/CustomerEditScreen';
import { CustomersScreen } from '../component/customer/CustomersScreen';
import { ExpenseEditScreen } from '../component/expense/ExpenseEditScreen';
import { ExpensesScreen } from '../component/expense/ExpensesScreen';
import { HomeScreen } from '../component/home/HomeScreen';
import { ItemEditScreen } from '../component/item/ItemEditScreen';
import { ItemsScreen } from '../component/item/ItemsScreen';
import { NewSaleScreen } from '../component/sale/NewSaleScreen';
import { OnboardingScreen } from '../component/settings/OnboardingScreen';
import { ReceiveStockScreen } from '../component/item/ReceiveStockScreen';
import { SaleDetailScreen } from '../component/sale/SaleDetailScreen';
import { SalesScreen } from '../component/sale/SalesScreen';
import { SettingsScreen } from '../component/settings/SettingsScreen';
import { StockHistoryScreen } from '../component/item/StockHistoryScreen';
import type { Routes, ScreenProps } from './routes';

/** Screens that bring a large library, or are seldom opened, load on demand. */
export const SCREENS: { [Name in keyof Routes]: ComponentType<ScreenProps<Name>> } = {
  Onboarding: OnboardingScreen,
  Home: HomeScreen,
  Items: ItemsScreen,
  ItemEdit: ItemEditScreen,
  NewSale: NewSaleScreen,
  Sales: SalesScreen,
  SaleDetail: SaleDetailScreen,
  ReceiveStock: ReceiveStockScreen,
  StockHistory: StockHistoryScreen,
  Invoice: onDemand(async () => (await import('../component/invoice/InvoiceScreen')).InvoiceScreen),
  Customers: CustomersScreen,
  CustomerDetail: CustomerDetailScreen,
  CustomerEdit: CustomerEditScreen,
  Expenses: ExpensesScreen,
  ExpenseEdit: ExpenseEditScreen,
  Categories: CategoriesScreen,
  Reports: onDemand(async () => (await import('../component/report/ReportsScreen')).ReportsScreen),
  Export: onDemand(async () => (await import('../component/transfer/ExportScreen')).ExportScreen),
  Import: onDemand(async () => (await import('../component/transfer/ImportScreen')).ImportScreen),
  Restore: onDemand(
    async () => (await import('../component/transfer/RestoreScreen')).RestoreScreen,
  ),
  Settings: SettingsScreen,
  Paywall: onDemand(async () => (await import('../component/pro/PaywallScreen')).PaywallScreen),
  Privacy: onDemand(async () => (await import('../component/pro/PrivacyScreen')).PrivacyScreen),
  Terms: onDemand(async () => (await import('../component/pro/TermsScreen')).TermsScreen),
};

import type { ComponentType } from 'react';
import { onDemand } from '../component/ui/onDemand';
import { HomeScreen } from '../component/home/HomeScreen';
import type { Routes, ScreenProps } from './routes';

/** Launch loads Home alone. */
export const SCREENS = {
  Onboarding: onDemand(
    async () => (await import('../component/settings/OnboardingScreen')).OnboardingScreen,
  ),
  Home: HomeScreen,
  Items: onDemand(async () => (await import('../component/item/ItemsScreen')).ItemsScreen),
  ItemEdit: onDemand(async () => (await import('../component/item/ItemEditScreen')).ItemEditScreen),
  NewSale: onDemand(async () => (await import('../component/till/NewSaleScreen')).NewSaleScreen),
  Sales: onDemand(async () => (await import('../component/sale/SalesScreen')).SalesScreen),
  SaleDetail: onDemand(
    async () => (await import('../component/sale/SaleDetailScreen')).SaleDetailScreen,
  ),
  ReceiveStock: onDemand(
    async () => (await import('../component/stock/ReceiveStockScreen')).ReceiveStockScreen,
  ),
  StockHistory: onDemand(
    async () => (await import('../component/stock/StockHistoryScreen')).StockHistoryScreen,
  ),
  Invoice: onDemand(async () => (await import('../component/invoice/InvoiceScreen')).InvoiceScreen),
  Customers: onDemand(
    async () => (await import('../component/account/CustomersScreen')).CustomersScreen,
  ),
  CustomerDetail: onDemand(
    async () => (await import('../component/account/CustomerDetailScreen')).CustomerDetailScreen,
  ),
  CustomerEdit: onDemand(
    async () => (await import('../component/customer/CustomerEditScreen')).CustomerEditScreen,
  ),
  Expenses: onDemand(
    async () => (await import('../component/expense/ExpensesScreen')).ExpensesScreen,
  ),
  ExpenseEdit: onDemand(
    async () => (await import('../component/expense/ExpenseEditScreen')).ExpenseEditScreen,
  ),
  Categories: onDemand(
    async () => (await import('../component/expense/CategoriesScreen')).CategoriesScreen,
  ),
  Reports: onDemand(async () => (await import('../component/report/ReportsScreen')).ReportsScreen),
  Export: onDemand(async () => (await import('../component/export/ExportScreen')).ExportScreen),
  Import: onDemand(async () => (await import('../component/import/ImportScreen')).ImportScreen),
  Restore: onDemand(async () => (await import('../component/backup/RestoreScreen')).RestoreScreen),
  Settings: onDemand(
    async () => (await import('../component/settings/SettingsScreen')).SettingsScreen,
  ),
  Paywall: onDemand(async () => (await import('../component/pro/PaywallScreen')).PaywallScreen),
  Privacy: onDemand(async () => (await import('../component/pro/PrivacyScreen')).PrivacyScreen),
  Terms: onDemand(async () => (await import('../component/pro/TermsScreen')).TermsScreen),
} satisfies { [Name in keyof Routes]: ComponentType<ScreenProps<Name>> };

// Long enough for Home to show its figures first.
const PRELOAD_AFTER_MS = 1000;

/** Loads the selling screens ahead of the first sale. Returns the way to call that off. */
export function preloadTill(): () => void {
  const timer = setTimeout(() => {
    SCREENS.NewSale.preload();
    SCREENS.SaleDetail.preload();
  }, PRELOAD_AFTER_MS);
  return () => clearTimeout(timer);
}

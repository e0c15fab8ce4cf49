import { onDemand } from '../../component/ui/onDemand';
import { withId, type Area } from '../area';

export type BusinessRoutes = {
  Onboarding: undefined;
  Settings: undefined;
  Invoice: { id: number };
};

export const business = {
  Onboarding: {
    link: 'welcome',
    screen: onDemand(
      async () => (await import('../../component/settings/OnboardingScreen')).OnboardingScreen,
    ),
  },
  Settings: {
    link: 'settings',
    screen: onDemand(
      async () => (await import('../../component/settings/SettingsScreen')).SettingsScreen,
    ),
  },
  Invoice: {
    link: withId('sale/:id/invoice'),
    screen: onDemand(
      async () => (await import('../../component/invoice/InvoiceScreen')).InvoiceScreen,
    ),
  },
} satisfies Area<BusinessRoutes>;

import type { Limit } from '../../api/pro/limits';
import { onDemand } from '../../component/ui/onDemand';
import type { Area } from '../area';

export type AboutRoutes = {
  Paywall: { limit?: Limit } | undefined;
  Privacy: undefined;
  Terms: undefined;
};

export const about = {
  Paywall: {
    link: 'pro',
    screen: onDemand(async () => (await import('../../component/pro/PaywallScreen')).PaywallScreen),
  },
  Privacy: {
    link: 'privacy',
    screen: onDemand(async () => (await import('../../component/pro/PrivacyScreen')).PrivacyScreen),
  },
  Terms: {
    link: 'terms',
    screen: onDemand(async () => (await import('../../component/pro/TermsScreen')).TermsScreen),
  },
} satisfies Area<AboutRoutes>;

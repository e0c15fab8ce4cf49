import { onDemand } from '../../component/ui/onDemand';
import type { Area } from '../area';

export type SafetyRoutes = {
  Restore: undefined;
};

export const safety = {
  Restore: {
    link: 'restore',
    screen: onDemand(
      async () => (await import('../../component/backup/RestoreScreen')).RestoreScreen,
    ),
  },
} satisfies Area<SafetyRoutes>;

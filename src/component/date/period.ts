import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Period, Preset } from '../../api/value/day';
import type { Routes } from '../../navigation/routes';

type Dated = 'Sales' | 'Expenses' | 'Reports' | 'Export';

/** A screen's period. It is kept in the route, so that a reload or a link keeps it too. */
export function usePeriod(initial: Preset): [Period, (period: Period) => void] {
  const navigation = useNavigation<NativeStackNavigationProp<Routes, Dated>>();
  const { params } = useRoute<RouteProp<Routes, Dated>>();
  return [params?.period ?? initial, period => navigation.setParams({ period })];
}

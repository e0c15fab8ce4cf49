import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Routes } from './routes';
import { SCREENS } from './screens';

/** Each screen's address in the browser. Phones take no links from outside. */
export function linksFrom(first: 'Home' | 'Onboarding'): LinkingOptions<Routes> {
  return {
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: {
      initialRouteName: first,
      screens: Object.fromEntries(Object.entries(SCREENS).map(([name, { link }]) => [name, link])),
    },
  };
}

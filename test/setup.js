import fc from 'fast-check';
import { NativeModules } from 'react-native';
import { sqlite } from './sqlite';

global.__OPSQLiteProxy = sqlite;
NativeModules.OPSQLite = { getConstants: () => ({}) };

fc.configureGlobal({ seed: 20270105 });

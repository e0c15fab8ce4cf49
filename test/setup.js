import fc from 'fast-check';
import { NativeModules } from 'react-native';
import { DATABASES, sqlite } from './sqlite';

global.__OPSQLiteProxy = sqlite;
NativeModules.OPSQLite = { getConstants: () => ({ ANDROID_DATABASE_PATH: DATABASES }) };

fc.configureGlobal({ seed: 20270105 });

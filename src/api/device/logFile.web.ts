import type { LogFile } from './types';

const KEY = 'problems';

/** Not in the private file system, whose failure is one of the things to record. */
export const logFile: LogFile = {
  read: async () => localStorage.getItem(KEY) ?? '',
  write: async text => localStorage.setItem(KEY, text),
};

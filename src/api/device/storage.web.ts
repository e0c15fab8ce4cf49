import { connect, setFileAside } from '../database/connect.web';
import type { Storage } from './storageTypes';

export const storage: Storage = {
  connect,
  setAside: setFileAside,
  isAtRisk: async () => !(await navigator.storage.persisted()),
};

import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { connect } from '../database/connect';
import { booksPath } from '../database/opSqlite';
import type { Storage } from './storageTypes';

const { fs } = BlobUtil;

// Past this, Android stops backing an app up, and does not say so.
const ANDROID_BACKUP_BYTES = 25_000_000;

export const storage: Storage = {
  connect,
  async setAside(name) {
    const [path, folder] = [booksPath(), `${fs.dirs.DocumentDir}/aside`];
    if (!(await fs.exists(folder))) {
      await fs.mkdir(folder);
    }
    // The books go first: without their log, they would open as an older state of themselves.
    for (const suffix of ['', '-wal', '-shm']) {
      if (await fs.exists(path + suffix)) {
        await fs.mv(path + suffix, `${folder}/${name}.sqlite${suffix}`);
      }
    }
  },
  // Android 7 and 8 back up nothing, since they cannot encrypt it.
  isAtRisk: async bytes =>
    Platform.OS === 'android' && (bytes > ANDROID_BACKUP_BYTES || Platform.Version < 28),
};

import BlobUtil from 'react-native-blob-util';
import type { LogFile } from './types';

const { fs } = BlobUtil;
const PATH = `${fs.dirs.DocumentDir}/problems.log`;

export const logFile: LogFile = {
  read: async () => ((await fs.exists(PATH)) ? fs.readFile(PATH, 'utf8') : ''),
  async write(text) {
    await fs.writeFile(PATH, text, 'utf8');
  },
};

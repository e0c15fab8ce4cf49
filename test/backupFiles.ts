import { willPick } from '@react-native-documents/picker';
import { crc32 } from '@exodus/bytes/crc.js';
import { shareSheet } from 'react-native-share';
import { makeBackup } from '../src/api/backup/makeBackup';
import { checkBackup, restoreBackup } from '../src/api/backup/restoreBackup';

/** The bytes that the share sheet was given. */
export async function backUp(books) {
  await makeBackup(books);
  return shareSheet.sent.pop().bytes;
}

export async function pickAndCheck(books, bytes, job = {}, newest = undefined) {
  willPick('shop.backup', bytes);
  return checkBackup(books, await books.device.files.pick(), job, newest);
}

export async function restore(books, bytes, job = {}, migrations = undefined) {
  await restoreBackup(
    books,
    await pickAndCheck(books, bytes, {}, migrations?.length),
    job,
    migrations,
  );
}

/** Changes the parsed lines after the title, and gives them right checksums again. */
export function rewrite(bytes, change) {
  const [title, ...lines] = bytes.toString().trimEnd().split('\n');
  const records = lines.map(line => JSON.parse(line.replace(/^\w+ \d+ /, '')));
  const table = name => {
    const at = records.findIndex(record => record.table === name);
    const { columns } = records[at];
    const set = (column, value) => (records[at + 1][0][columns.indexOf(column)] = value);
    return { at, columns, rows: records[at + 1], set };
  };
  change({ records, table });
  let checksum = '00000000';
  const signed = records.map((record, index) => {
    const text = ` ${index + 2} ${JSON.stringify(record)}`;
    const covered = title.endsWith(' 1') ? text : checksum + text;
    checksum = crc32(new Uint8Array(Buffer.from(covered)))
      .toString(16)
      .padStart(8, '0');
    return checksum + text;
  });
  return Buffer.from([title, ...signed, ''].join('\n'));
}

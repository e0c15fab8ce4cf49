import type { Db, Instant } from '../database/tables';
import type { ReadableFile } from '../device/fileTypes';
import type { Device } from '../device/types';
import type { Job } from '../job';
import type { Contents } from './contents';
import { openBackup } from './readBackup';
import { backupOf } from './writeBackup';

// Private backups that also hold the device's state. The folder is their only list, so they are
// found whatever has become of the books.

const KINDS = ['daily', 'replaced', 'spare', 'upgraded'] as const;

/**
 * `replaced` is the last state of books that a restore replaced, and `upgraded` of books in an older
 * format. `spare` is of books that nothing had changed since they were restored or mended.
 */
export type CopyKind = (typeof KINDS)[number];

export interface Copy {
  name: string;
  kind: CopyKind;
  madeAt: Instant;
  bytes: number;
  contents: Contents;
}

// Release 1.0.0 named its safety copies by a UUID alone.
const NAME = new RegExp(`^(?:(${KINDS.join('|')})-.+\\.backup|[0-9a-f-]{36})$`);

type Keeper = Pick<Device, 'files'>;

/** Replaces any copy of the same kind and `id`, once the new one is whole. Returns its name. */
export async function keepCopy(
  { files }: Keeper,
  db: Db,
  copy: { kind: CopyKind; id: string; madeAt: Instant },
  job: Job,
): Promise<string> {
  const name = `${copy.kind}-${copy.id}.backup`;
  await files.keep(name, backupOf(db, copy.madeAt, job, { withDeviceState: true }));
  return name;
}

async function describe(name: string, file: ReadableFile | null): Promise<Copy[]> {
  // One that cannot be read is left where it is.
  const header = file && (await openBackup(file, Infinity, {}).catch(() => null));
  const kind = (NAME.exec(name)?.[1] ?? 'replaced') as CopyKind;
  return header
    ? [{ name, kind, madeAt: header.madeAt, bytes: file.size, contents: header.contents }]
    : [];
}

/** Newest first. */
export async function listCopies({ files }: Keeper): Promise<Copy[]> {
  const copies = [];
  for (const name of (await files.listKept()).filter(each => NAME.test(each))) {
    copies.push(...(await describe(name, await files.openKept(name))));
  }
  return copies.sort((a, b) => b.madeAt - a.madeAt);
}

const READ_BYTES = 2 ** 20;

/** The newest automatic copy may be all that is left of lost books, so it is kept as their last. */
export async function keepLastOfLostBooks({ files }: Keeper, unless?: Copy): Promise<void> {
  const newest = (await listCopies({ files })).find(copy => copy.kind === 'daily');
  const file = newest && newest.name !== unless?.name && (await files.openKept(newest.name));
  if (file) {
    await files.keep(`replaced-lost-${newest.madeAt}.backup`, async append => {
      for (let at = 0; at < file.size; at += READ_BYTES) {
        await append(await file.read(at, at + READ_BYTES));
      }
    });
  }
}

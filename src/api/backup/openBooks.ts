import type { Books } from '../books';
import { causeOf } from '../cause';
import { isDerivedCurrent } from '../database/derived';
import { createDatabase, type Connection } from '../database/dialect';
import { setAsideUnreadable } from '../database/localState';
import { migrate, MIGRATIONS, readFormat, restructure } from '../database/migrate';
import { snapshotsOf } from '../database/snapshot';
import type { Device } from '../device/types';
import { stage, type Job } from '../job';
import { readContents } from './contents';
import { keepCopy } from './copies';

export interface OpenOptions extends Partial<Pick<Books, 'now' | 'onChange'>> {
  /** Called whenever a statement finds the file damaged. */
  onDamage?: () => void;
  /** Hears of progress only when there are older books to bring up to date. */
  upgrade?: Job;
  migrations?: typeof MIGRATIONS;
}

/** Opens the books, first copying and upgrading older ones. A failure leaves them as they were. */
export async function openBooks(
  connection: Connection,
  device: Device,
  {
    now = Date.now,
    onChange = () => {},
    onDamage,
    upgrade = {},
    migrations = MIGRATIONS,
  }: OpenOptions = {},
): Promise<Books> {
  let isOpen = false;
  const onError = (error: unknown) => isOpen && causeOf(error) === 'damagedBooks' && onDamage?.();
  const db = createDatabase(connection, onError);
  try {
    const format = await readFormat(db, migrations);
    const isOlder = format > 0 && format < migrations.length;
    if (format < migrations.length || !(await isDerivedCurrent(db))) {
      const job = format > 0 ? upgrade : {};
      await restructure(db, async tx => {
        if (isOlder && (await readContents(tx))) {
          await keepCopy(
            device,
            tx,
            { kind: 'upgraded', id: `format-${format}`, madeAt: now() },
            stage(job, 0, 0.15),
          );
        }
        await migrate(tx, { now: now(), job: stage(job, 0.15, 1) }, migrations);
      });
    }
    await setAsideUnreadable(db);
  } catch (error) {
    await connection.close();
    throw error;
  }
  isOpen = true;
  return { db, snapshot: snapshotsOf(db, connection, onError), device, now, onChange };
}

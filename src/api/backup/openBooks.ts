import type { Books } from '../books';
import { isDerivedCurrent } from '../database/derived';
import { createDatabase, type Connection } from '../database/dialect';
import { migrate, MIGRATIONS, readFormat, restructure } from '../database/migrate';
import type { Device } from '../device/types';
import { stage, type Job } from '../job';
import { keepSafetyCopy } from './safetyCopies';

interface Options extends Partial<Pick<Books, 'now' | 'onChange'>> {
  /** Hears of progress only when there are older books to bring up to date. */
  upgrade?: Job;
  migrations?: typeof MIGRATIONS;
}

/** Opens the books, first copying and upgrading older ones. A failure leaves them as they were. */
export async function openBooks(
  connection: Connection,
  device: Device,
  { now = Date.now, onChange = () => {}, upgrade = {}, migrations = MIGRATIONS }: Options = {},
): Promise<Books> {
  const books = { db: createDatabase(connection), device, now, onChange };
  try {
    const format = await readFormat(books.db, migrations);
    const isOlder = format > 0 && format < migrations.length;
    if (format < migrations.length || !(await isDerivedCurrent(books.db))) {
      const job = format > 0 ? upgrade : {};
      await restructure(books.db, async tx => {
        if (isOlder) {
          await keepSafetyCopy(books, tx, stage(job, 0, 0.15));
        }
        await migrate(tx, { now: now(), job: stage(job, 0.15, 1) }, migrations);
      });
    }
  } catch (error) {
    await connection.close();
    throw error;
  }
  return books;
}

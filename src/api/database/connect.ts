import type { Connection } from './dialect';
import { makeDurable } from './durable';
import { openFile } from './opSqlite';

export async function connect(): Promise<Connection> {
  return makeDurable(await openFile());
}

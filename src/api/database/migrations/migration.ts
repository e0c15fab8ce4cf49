import type { Job } from '../../job';
import type { Db, Instant } from '../tables';

export interface Upgrade {
  now: Instant;
  job: Job;
}

/** Runs inside a transaction, with foreign keys off and nothing derived in the schema. */
export type Migration = (tx: Db, upgrade: Upgrade) => Promise<void>;

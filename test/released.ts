import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { sqlite } from './sqlite';

/** A file that a released version wrote. Never remake one. */
export const released = (name: string) => readFileSync(join(__dirname, 'releases', name));

/** Puts the books that release 1.0.0 kept in the place of the app's own. */
export const installFormatOne = () => sqlite.reset(gunzipSync(released('format-1.sqlite.gz')));

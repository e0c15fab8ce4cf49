import { readFileSync } from 'node:fs';
import { runCommand, typedPath } from './lib/command';
import { openMemoryBooks } from '../test/kit/nodeBooks';
import { replaySales } from './lib/replaySales';

process.env.TZ = 'Europe/London';

runCommand(async () => {
  const [file] = process.argv.slice(2);
  if (!file) {
    throw new Error('Usage: npm run --silent replay -- FILE.csv');
  }
  const csv = readFileSync(typedPath(file), 'utf8');
  console.log(JSON.stringify(await replaySales(openMemoryBooks, csv)));
});

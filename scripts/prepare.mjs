// npm runs this when it packs the project or installs it from git, which both need the browser
// app built, but also after installing a checkout's own dependencies, which does not.
import { existsSync } from 'node:fs';
import { sep } from 'node:path';

const { INIT_CWD, npm_command: command = '' } = process.env;
const startedHere = `${INIT_CWD}${sep}`.startsWith(`${process.cwd()}${sep}`);

if (!(startedHere && ['ci', 'install'].includes(command))) {
  if (!existsSync('node_modules/vite')) {
    console.error('The browser app cannot be built yet. Run "npm ci" in the project first.');
    process.exit(1);
  }
  const { build } = await import('vite');
  await build({ logLevel: 'warn' });
}

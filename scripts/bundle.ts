import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { findBrowserOnly } from './lib/browserOnly';
import { runCommand } from './lib/command';
import { run } from './lib/run';

const OUTPUT = join('.cache', 'bundle');
const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** The same two steps as a release build: Metro without minifying, then the Hermes compiler. */
async function bundle(platform: string, hermesc: string): Promise<void> {
  const file = (extension: string) => join(OUTPUT, `${platform}.${extension}`);
  await run(process.execPath, [
    require.resolve('@react-native-community/cli/build/bin.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${file('js')}`,
    `--sourcemap-output=${file('map')}`,
  ]);

  const { sections } = JSON.parse(readFileSync(file('map'), 'utf8')) as IndexedSourceMap;
  const paths = sections.flatMap(({ map }) => map.sources).map(source => relative('.', source));
  if (!paths.includes('App.tsx')) {
    throw new Error(`The ${platform} source map does not list App.tsx, so it cannot be checked.`);
  }
  const strays = findBrowserOnly(paths);
  if (strays.length > 0) {
    throw new Error(`Browser-only code is in the ${platform} bundle:\n  ${strays.join('\n  ')}`);
  }

  await run(hermesc, ['-O', '-w', '-emit-binary', '-out', file('hbc'), file('js')]);
  const megabytes = (statSync(file('hbc')).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode from ${paths.length} modules`);
}

runCommand(async () => {
  const binary = HERMESC[process.platform];
  if (!binary) {
    throw new Error(`The Hermes compiler has no build for ${process.platform}.`);
  }
  const hermesc = join(require.resolve('hermes-compiler/package.json'), '..', 'hermesc', binary);
  mkdirSync(OUTPUT, { recursive: true });
  for (const platform of ['android', 'ios']) {
    await bundle(platform, hermesc);
  }
});

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface Route {
  name: string;
  address: string;
}

const AREAS = join(__dirname, '../../src/navigation/areas');
const ENTRY = /^ {2}(\w+): \{\s*(?:\/\/.*\s*)*link: [^']*'([^']*)'([^]*?)screen:/gm;

/** Read as text, since importing an area would load React Native. */
function routesIn(file: string): Route[] {
  const source = readFileSync(join(AREAS, file), 'utf8');
  const entries = [...source.matchAll(ENTRY)];
  if (entries.length !== source.match(/\bscreen:/g)?.length) {
    throw new Error(`Some routes in ${file} were not found: each must begin with its link`);
  }
  return entries.flatMap(([, name, path, options]) => {
    // With record 1, and also without it where it is optional.
    const paths = [path.replace(/:\w*id\??/gi, '1'), path].map(each =>
      each.replace(/\/:\w+\?/g, ''),
    );
    const usable = [...new Set(paths)].filter(each => !each.includes(':'));
    if (usable.length === 0) {
      throw new Error(`No value is known for the parameters of ${path}`);
    }
    const inQuery = path.includes(':') ? [] : [...options.matchAll(/(\w+Id): Number/g)];
    return [...usable, ...inQuery.map(([, id]) => `${path}?${id}=1`)].map(each => ({
      name,
      address: `/${each}`,
    }));
  });
}

export const ROUTES: Route[] = readdirSync(AREAS).sort().flatMap(routesIn);

/** The routes dealt into `count` hands, so that a few tests share the cost of setting up a shop. */
export function dealRoutes(count: number): Route[][] {
  const names = [...new Set(ROUTES.map(route => route.name))];
  return Array.from({ length: count }, (_, hand) =>
    ROUTES.filter(({ name }) => names.indexOf(name) % count === hand),
  );
}

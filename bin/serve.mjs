#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import serveStatic from 'serve-static';

// The browser keeps the books under the address, so the server never picks another by itself.
const HOST = '127.0.0.1';
const PORT = '4817';
const APP = fileURLToPath(new URL('../dist', import.meta.url));
const USAGE = `Usage: small-business-inventory [--port NUMBER]

Serves the app at http://${HOST}:${PORT}. Each port has its own, separate books.`;

/** @type {(message: string) => never} */
function fail(message) {
  console.error(message);
  process.exit(1);
}

function readOptions() {
  try {
    return parseArgs({
      options: { port: { type: 'string', default: PORT }, help: { type: 'boolean', short: 'h' } },
    }).values;
  } catch (error) {
    return fail(`${error instanceof Error ? error.message : error}\n\n${USAGE}`);
  }
}

/** @param {number} port */
function serve(port) {
  const address = `http://${HOST}:${port}`;
  // Packages carry no true file dates, so a browser could mistake a new version for the old one.
  const sendFile = serveStatic(APP, {
    etag: false,
    lastModified: false,
    // An asset's name changes with its content.
    setHeaders: (response, path) =>
      path.startsWith(join(APP, 'assets')) &&
      response.setHeader('Cache-Control', 'max-age=31536000, immutable'),
  });

  const server = createServer((request, response) => {
    const path = request.url ?? '';
    if (request.headers.host === `localhost:${port}` && path.startsWith('/')) {
      // To the browser that is another address, with empty books.
      response.writeHead(307, { Location: address + path }).end();
      return;
    }
    /** @param {{ status: number }} [error] */
    const refuse = error => response.writeHead(error?.status ?? 404).end();
    sendFile(request, response, error => {
      if (error || path.startsWith('/assets/')) {
        refuse(error);
      } else {
        // Any other path is one of the app's screens.
        request.url = '/index.html';
        sendFile(request, response, refuse);
      }
    });
  });

  server.on('error', (/** @type {NodeJS.ErrnoException} */ error) =>
    fail(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. If the app is already running, open ${address}\n` +
            'Otherwise stop the program that uses the port: your books are kept under this address.'
        : `Could not serve at ${address}: ${error.message}`,
    ),
  );
  server.listen(port, HOST, () =>
    console.log(`Small Business Inventory is at ${address}\nPress Ctrl+C to stop.`),
  );
}

const { help, port } = readOptions();
if (help) {
  console.log(USAGE);
} else if (!/^[1-9]\d*$/.test(port) || Number(port) > 65535) {
  fail(`The port must be a number from 1 to 65535, not "${port}".`);
} else if (!existsSync(join(APP, 'index.html'))) {
  fail('The app has not been built. In a checkout, run "npm ci" and then "npm run web".');
} else {
  serve(Number(port));
}

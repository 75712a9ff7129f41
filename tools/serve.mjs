#!/usr/bin/env node
// Serves the built browser app on loopback: [PORT=8080] node tools/serve.mjs [FOLDER]
import http from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

const folder = process.argv[2] ?? fileURLToPath(new URL('../dist', import.meta.url));
const port = Number(process.env.PORT || 8080);

// On a first visit the service worker has fetched every file a moment before it takes control.
// The browser's own cache covers that moment, should the network go.
function setHeaders(response, pathname) {
  if (/^\/(_expo|assets|vendor)\//.test(pathname))
    response.setHeader('Cache-Control', 'max-age=60');
}

// `dev` reads the folder at each request, so a new build is served without a restart.
const server = http.createServer(sirv(folder, { single: true, dev: true, etag: true, setHeaders }));

server.on('error', (error) => {
  if (error.code !== 'EADDRINUSE') throw error;
  console.error(`Port ${port} is in use. Choose another, such as PORT=${port + 1}.`);
  process.exit(1);
});

server.listen(port, '127.0.0.1', () => {
  console.log(`Trench Recording is at http://127.0.0.1:${server.address().port}/`);
});

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';

/** Serves the export in `WEB_DIST` on a free port, with the server that `npm start` uses. */
export async function serveApp(folder = process.env.WEB_DIST ?? 'dist') {
  if (!fs.existsSync(path.join(folder, 'index.html'))) {
    throw new Error(`There is no export in ${folder}. Run: node tools/exportWeb.mjs ${folder}`);
  }
  const server = spawn(process.execPath, ['tools/serve.mjs', folder], {
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [greeting] = await once(server.stdout, 'data');
  return { url: /http:\S+/.exec(String(greeting))![0], stop: () => void server.kill() };
}

// npm start: builds the browser app and serves it.
import { run } from './project.mjs';
import { ensureNode, ensurePackages } from './setup.mjs';

ensureNode();
ensurePackages();
run('node', ['tools/exportWeb.mjs']);
await import('./serve.mjs');

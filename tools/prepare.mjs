// Builds the browser app for `npm pack` and for an install from a git address.
import { root, run } from './project.mjs';
import { aside, ensureNode, ensurePackages } from './setup.mjs';

// npm also runs this after each install in a checkout, where nothing is being packed.
const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const isInCheckout = `${process.env.INIT_CWD}/`.startsWith(`${root}/`);

if (isPacking || !isInCheckout) {
  ensureNode();
  ensurePackages();
  run('node', ['tools/exportWeb.mjs'], aside);
}

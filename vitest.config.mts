import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

const aboveTheCore = 'src/{screens,map,ui,device}/**/*.test.ts';
const slow = '{src,testing,tools}/**/*.slow.test.ts';
const bundles = 'tools/phoneBundles.slow.test.ts';

/** The files of these share a process, and so load the core once. They must mock no module. */
const together = { isolate: false, restoreMocks: true };

const projects = [
  { name: 'app', include: [aboveTheCore], exclude: [slow] },
  {
    name: 'core',
    include: ['{src,testing,tools}/**/*.test.ts'],
    exclude: [aboveTheCore, slow],
    ...together,
  },
  { name: 'slow', include: [slow], exclude: [bundles], ...together },
  { name: 'bundles', include: [bundles] },
];

export default defineConfig({
  resolve: { alias: { '@': folder('src'), '~testing': folder('testing') } },
  test: {
    testTimeout: 60_000,
    // Its own JavaScript runs in the tests, over a fake of its native half.
    server: { deps: { inline: ['expo-iap'] } },
    projects: projects.map((test) => ({ extends: true, test })),
  },
});

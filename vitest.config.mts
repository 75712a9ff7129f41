import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@': folder('src'), '~testing': folder('testing') } },
  test: {
    include: ['{src,testing,tools}/**/*.test.ts'],
    testTimeout: 60_000,
    // Its own JavaScript runs in the tests, over a fake of its native half.
    server: { deps: { inline: ['expo-iap'] } },
  },
});

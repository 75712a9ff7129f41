import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@': folder('src'), '~testing': folder('testing') } },
  test: { include: ['src/**/*.test.ts'], testTimeout: 60_000 },
});

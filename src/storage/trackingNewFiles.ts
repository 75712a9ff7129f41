import type { Files } from './Files';

/** A file is written before its row, so the sweep must be able to tell it from an orphan. */
export function trackingNewFiles(files: Omit<Files, 'isNew'>): Files {
  const made = new Set<string>();
  return {
    ...files,
    create(path) {
      const parts = path.split('/');
      parts.forEach((_, i) => made.add(parts.slice(0, i + 1).join('/')));
      return files.create(path);
    },
    isNew: (path) => made.has(path),
  };
}

export const copySizes = ['thumbnail', 'report', 'page', 'underlay'] as const;
export type CopySize = (typeof copySizes)[number];

/** "photos/abc.jpg" has its thumbnail at "cache/abc.thumbnail.jpg". */
export function copyPath(filePath: string, size: CopySize): string {
  return filePath.replace(/^.*\/([^.]*).*$/, `cache/$1.${size}.jpg`);
}

/** "photos/abc.jpg" and its copy "cache/abc.thumbnail.jpg" both give "abc". */
export function stemOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1).split('.')[0]!;
}

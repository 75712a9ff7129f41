export const copySizes = ['thumbnail', 'report', 'page', 'underlay'] as const;
export type CopySize = (typeof copySizes)[number];

/** "photos/abc.jpg" has its thumbnail at "cache/abc.thumbnail.jpg". */
export function copyPath(filePath: string, size: CopySize): string {
  return filePath.replace(/^.*\/([^.]*).*$/, `cache/$1.${size}.jpg`);
}

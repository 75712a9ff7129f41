/** "photos/abc.jpg" and its copy "cache/abc.thumbnail.jpg" both give "abc". */
export function stemOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1).split('.')[0]!;
}

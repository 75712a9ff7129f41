import { router } from 'expo-router';

export type TrenchPage =
  | 'map'
  | 'installations'
  | 'installation'
  | 'depths'
  | 'depth'
  | 'ties'
  | 'photos'
  | 'photo'
  | 'attachments'
  | 'attachment'
  | 'backfill'
  | 'layer'
  | 'checklist'
  | 'details'
  | 'report'
  | 'find'
  | 'area'
  | 'lengths'
  | 'pipes'
  | 'stretch'
  | 'marks'
  | 'view'
  | 'pin'
  | 'import'
  | 'join';

export type PageParams = Partial<
  Record<'point' | 'record' | 'type' | 'kind' | 'line' | 'stretch' | 'like', string>
>;

export function trenchPath(trenchId: string, page?: TrenchPage, params: PageParams = {}): string {
  const query = Object.entries(params)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `/trench/${encodeURIComponent(trenchId)}${page ? `/${page}` : ''}${query && `?${query}`}`;
}

export function openPage(trenchId: string, page?: TrenchPage, params?: PageParams): void {
  router.navigate(trenchPath(trenchId, page, params));
}

/** After a deep link or a reload there is nothing behind, so `parentPath` stands in. */
export function goBack(parentPath = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentPath);
}

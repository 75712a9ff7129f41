/** No platform gives a code for it that survives the way to JavaScript, so this goes by the words. */
const signs = [
  /ENOSPC|EDQUOT|No space left on device/, // Android, and POSIX under iOS
  /enough space|out of space|Code=(640|28)\b|nok (ledig )?plass/, // iOS, in the app's two languages
  /SQLITE_FULL|database or disk is full/,
  /QuotaExceeded|storage quota|No space available/, // Browsers
];

export function isStorageFull(error: unknown): boolean {
  const { name, message, cause } = Object(error) as Partial<Error>;
  const text = `${name} ${message}`;
  return signs.some((sign) => sign.test(text)) || (cause !== undefined && isStorageFull(cause));
}

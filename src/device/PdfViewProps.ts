export interface PdfViewProps {
  /** A stored file. */
  path: string;
  /** What a screen reader calls the pages. */
  label: string;
  password?: string;
  /** The file is missing, damaged or locked with a password. */
  onError(error: unknown): void;
}

export const GROUND_BETWEEN_PAGES = '#B9C2D6';

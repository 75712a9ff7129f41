export interface PdfViewProps {
  /** A stored file. */
  path: string;
  /** What a screen reader calls the pages. */
  label: string;
  password?: string;
  /** For a viewer that does not zoom by itself. At 1 a page is as wide as the view. */
  zoom?: number;
  /** There is something to see. Until then the view is clear, so what lies behind it shows. */
  onShown?(): void;
  /** The file is missing, damaged or locked with a password. */
  onError(error: unknown): void;
}

export const GROUND_BETWEEN_PAGES = '#B9C2D6';

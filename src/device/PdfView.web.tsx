import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { fileUri, releaseUri } from './files';
import { GROUND_BETWEEN_PAGES, type PdfViewProps } from './PdfViewProps';

const WIDEST_PAGE_PX = 2000;
/** pdf.js is a module with workers, which Metro cannot bundle, so it is served as files. */
const PDFJS = '/vendor/pdf.mjs';

async function drawPage(pdf: PDFDocumentProxy, number: number, into: HTMLElement): Promise<void> {
  const page = await pdf.getPage(number);
  const { width, height } = page.getViewport({ scale: 1 });
  // Twice what the screen shows, so that the small print can be read after a pinch.
  const widthPx = Math.min(WIDEST_PAGE_PX, 2 * devicePixelRatio * into.clientWidth);
  const viewport = page.getViewport({ scale: widthPx / Math.max(width, height / 2) });
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  canvas.style.cssText = 'display:block;width:100%';
  into.style.aspectRatio = `${width / height}`;
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
  if (into.dataset.near) into.replaceChildren(canvas);
}

/** Only the pages near the view hold a canvas, so a report of any length can be shown. */
async function showPages(
  { path, password }: Pick<PdfViewProps, 'path' | 'password'>,
  list: HTMLElement,
  signal: AbortSignal,
  fail: (error: unknown) => void,
): Promise<void> {
  const pdfjs: typeof import('pdfjs-dist') = await import(/* @metro-ignore */ PDFJS);
  pdfjs.GlobalWorkerOptions.workerSrc = '/vendor/pdf.worker.mjs';
  const url = await fileUri(path);
  const loading = pdfjs.getDocument({
    url,
    password,
    wasmUrl: '/vendor/pdfjs/wasm/',
    standardFontDataUrl: '/vendor/pdfjs/standard_fonts/',
  });
  const nearView = new IntersectionObserver(
    (entries) => {
      for (const { target, isIntersecting } of entries) {
        const sheet = target as HTMLElement;
        sheet.dataset.near = isIntersecting ? 'yes' : '';
        if (!isIntersecting) sheet.replaceChildren();
        else
          loading.promise
            .then((pdf) => drawPage(pdf, Number(sheet.dataset.page), sheet))
            .catch(fail);
      }
    },
    { root: list, rootMargin: '100%' },
  );
  function stop(): void {
    nearView.disconnect();
    void loading.destroy().finally(() => releaseUri(url));
  }
  if (signal.aborted) return stop();
  signal.addEventListener('abort', stop);

  const { numPages } = await loading.promise;
  for (let number = 1; number <= numPages && !signal.aborted; number++) {
    const sheet = list.appendChild(document.createElement('div'));
    sheet.style.cssText = 'margin:8px auto;max-width:1000px;background:#fff;aspect-ratio:0.707';
    sheet.dataset.page = String(number);
    nearView.observe(sheet);
  }
}

/** Fills its parent, and scrolls by itself. */
export function PdfView({ path, password, label, onError }: PdfViewProps): ReactElement {
  const listRef = useRef<HTMLDivElement>(null);
  const report = useEffectEvent(onError);
  useEffect(() => {
    const list = listRef.current!;
    const shown = new AbortController();
    const fail = (error: unknown): void => void (shown.signal.aborted || report(error));
    showPages({ path, password }, list, shown.signal, fail).catch(fail);
    return () => {
      shown.abort();
      list.replaceChildren();
    };
  }, [path, password]);
  const style = {
    flex: '1 1 0',
    overflow: 'auto',
    padding: '0 8px',
    background: GROUND_BETWEEN_PAGES,
  };
  return <div ref={listRef} role="img" aria-label={label} tabIndex={0} style={style} />;
}

import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactElement } from 'react';
import { fileUri, releaseUri } from './files';
import { GROUND_BETWEEN_PAGES, type PdfViewProps } from './PdfViewProps';

export const PDF_ZOOMS_BY_ITSELF: boolean = false;

/** Safari draws nothing on a larger canvas. */
const MOST_PIXELS = 16_000_000;
const WIDEST_PAGE_PX = 1000;
/** pdf.js is a module with workers, which Metro cannot bundle, so it is served as files. */
const PDFJS = '/vendor/pdf.mjs';

async function drawPage(pdf: PDFDocumentProxy, paper: HTMLElement): Promise<void> {
  const page = await pdf.getPage(Number(paper.dataset.page));
  const { width, height } = page.getViewport({ scale: 1 });
  const shownPx = paper.clientWidth;
  // At least twice what the screen shows, so that the small print can be read after a pinch.
  const sharp = (Math.max(2, devicePixelRatio * 1.5) * shownPx) / width;
  const scale = Math.min(sharp, Math.sqrt(MOST_PIXELS / (width * height)));
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  canvas.style.cssText = 'display:block;width:100%';
  paper.style.aspectRatio = `${width / height}`;
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
  const isOutdone = (paper.querySelector('canvas')?.width ?? 0) > canvas.width;
  if (paper.dataset.near && !isOutdone) paper.replaceChildren(canvas);
}

interface Showing {
  list: HTMLElement;
  signal: AbortSignal;
  shown(): void;
  fail(error: unknown): void;
}

/** Only the pages near the view hold a canvas, so a report of any length can be shown. */
async function showPages(
  { path, password }: Pick<PdfViewProps, 'path' | 'password'>,
  { list, signal, shown, fail }: Showing,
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
        const paper = target as HTMLElement;
        paper.dataset.near = isIntersecting ? 'yes' : '';
        if (!isIntersecting) paper.replaceChildren();
        else loading.promise.then((pdf) => drawPage(pdf, paper)).then(shown, fail);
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
  // To be observed anew is to be drawn anew.
  function drawAgain(): void {
    nearView.disconnect();
    for (const paper of list.children) nearView.observe(paper);
  }
  list.addEventListener('zoom', drawAgain, { signal });

  const { numPages } = await loading.promise;
  for (let number = 1; number <= numPages && !signal.aborted; number++) {
    const paper = list.appendChild(document.createElement('div'));
    paper.style.cssText = 'margin:8px auto;background:#fff;aspect-ratio:0.707';
    paper.style.width = `calc(min(100%, ${WIDEST_PAGE_PX}px) * var(--zoom))`;
    paper.dataset.page = String(number);
    nearView.observe(paper);
  }
}

/** Fills its parent, and scrolls by itself. */
export function PdfView(props: PdfViewProps): ReactElement {
  const { path, password, label, zoom = 1 } = props;
  const listRef = useRef<HTMLDivElement>(null);
  const onError = useEffectEvent(props.onError);
  const onShown = useEffectEvent(() => props.onShown?.());

  useEffect(() => {
    const list = listRef.current!;
    const showing = new AbortController();
    const { signal } = showing;
    const fail = (error: unknown): void => void (signal.aborted || onError(error));
    function shown(): void {
      if (signal.aborted) return;
      list.style.opacity = '1';
      onShown();
    }
    showPages({ path, password }, { list, signal, shown, fail }).catch(fail);
    return () => {
      showing.abort();
      list.replaceChildren();
    };
  }, [path, password]);

  // The middle of the view stays where it is.
  useLayoutEffect(() => {
    const list = listRef.current!;
    const { clientWidth, clientHeight, lastElementChild: last } = list;
    const pagesHeight = (): number =>
      last
        ? last.getBoundingClientRect().bottom - list.getBoundingClientRect().top + list.scrollTop
        : 1;
    const across = (list.scrollLeft + clientWidth / 2) / list.scrollWidth;
    const down = (list.scrollTop + Math.min(clientHeight, pagesHeight()) / 2) / pagesHeight();
    list.style.setProperty('--zoom', String(zoom));
    list.scrollTo(
      across * list.scrollWidth - clientWidth / 2,
      down * pagesHeight() - clientHeight / 2,
    );
    list.dispatchEvent(new Event('zoom'));
  }, [zoom]);

  return <div ref={listRef} role="img" aria-label={label} tabIndex={0} style={listStyle} />;
}

const listStyle = {
  position: 'relative',
  flex: '1 1 0',
  overflow: 'auto',
  padding: '0 8px',
  background: GROUND_BETWEEN_PAGES,
  opacity: 0,
} as const;

/** Only Android needs one. */
export function PdfHost(): ReactElement[] {
  return [];
}

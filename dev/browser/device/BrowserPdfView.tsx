import { type ReactElement, type UIEvent, useEffect, useRef } from 'react';
import type { PdfViewProps } from '../../../src/services/views/native-views';

const RENDER_SCALE = 1.5;

async function renderPages(url: string): Promise<HTMLCanvasElement[]> {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = new URL(
    'pdfjs-dist/build/pdf.worker.min.mjs',
    import.meta.url,
  ).href;
  const pdf = await getDocument({ url }).promise;
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

export function BrowserPdfView(props: PdfViewProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const latestProps = useRef(props);
  latestProps.current = props;

  useEffect(() => {
    let isCurrent = true;
    renderPages(props.uri).then(
      canvases => {
        if (isCurrent) {
          container.current?.replaceChildren(...canvases);
          latestProps.current.onLoad(canvases.length);
        }
      },
      error => isCurrent && latestProps.current.onError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [props.uri]);

  function reportPage({ currentTarget }: UIEvent<HTMLDivElement>): void {
    const { scrollTop, scrollHeight, clientHeight, children } = currentTarget;
    const scrolledFraction = scrollTop / (scrollHeight - clientHeight || 1);
    props.onPageChange(
      1 + Math.round(scrolledFraction * (children.length - 1)),
    );
  }

  return (
    <div
      ref={container}
      className="pdf-view"
      data-testid="pdf-view"
      onScroll={reportPage}
    />
  );
}

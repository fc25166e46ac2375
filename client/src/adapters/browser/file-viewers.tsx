import {
  type CSSProperties,
  type MouseEvent,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { FileViewers, PdfViewProps } from '../../data/ports/file-viewers.ts';
import type * as PdfRenderer from '../pdf/browser-entry.ts';

const PDF_RENDERER_URL = '/generated/pdf-renderer.js';
const ZOOM_FACTOR = 2.5;
const SCROLL_AREA_STYLE: CSSProperties = { position: 'absolute', inset: 0, overflow: 'auto' };

function loadPdfRenderer(): Promise<typeof PdfRenderer> {
  return import(/* @metro-ignore */ PDF_RENDERER_URL) as Promise<typeof PdfRenderer>;
}

function PdfView({ content: { blob }, label, onError }: PdfViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const container = containerRef.current;
    if (!container || !blob) return undefined;
    const rendering = Promise.all([loadPdfRenderer(), blob.arrayBuffer()])
      .then(([{ renderPdf }, buffer]) =>
        renderPdf({
          bytes: new Uint8Array(buffer),
          container,
          scrollRoot: container,
          onError: () => reportError(),
        }),
      )
      .catch(() => reportError());
    return (): void => void rendering.then((removePages) => removePages?.());
  }, [blob]);

  return (
    <div
      ref={containerRef}
      role="document"
      aria-label={label}
      tabIndex={0}
      style={SCROLL_AREA_STYLE}
    />
  );
}

/** A click zooms in on that point; another zooms out. */
function ZoomView({ children }: { children: ReactNode }): ReactNode {
  const scrollAreaRef = useRef<HTMLDivElement>(null);
  const [zoomOffset, setZoomOffset] = useState<ScrollToOptions | null>(null);
  const isZoomed = zoomOffset !== null;
  const size = `${(isZoomed ? ZOOM_FACTOR : 1) * 100}%`;

  useLayoutEffect(() => {
    if (zoomOffset) scrollAreaRef.current?.scrollTo(zoomOffset);
  }, [zoomOffset]);

  function toggleZoom({ currentTarget, clientX, clientY }: MouseEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    const offset = {
      left: (clientX - left) * (ZOOM_FACTOR - 1),
      top: (clientY - top) * (ZOOM_FACTOR - 1),
    };
    setZoomOffset(isZoomed ? null : offset);
  }

  return (
    <div ref={scrollAreaRef} style={SCROLL_AREA_STYLE}>
      <button
        aria-label={isZoomed ? 'Zoom out' : 'Zoom in'}
        onClick={toggleZoom}
        style={{
          display: 'flex',
          flexDirection: 'column',
          alignItems: 'stretch',
          width: size,
          height: size,
          padding: 8,
          border: 0,
          background: 'none',
          cursor: isZoomed ? 'zoom-out' : 'zoom-in',
        }}
      >
        {children}
      </button>
    </div>
  );
}

export const browserFileViewers: FileViewers = { PdfView, ZoomView };

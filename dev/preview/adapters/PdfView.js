import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView } from 'react-native';
import { getBlob } from './fileSystem';

const RENDER_WIDTH_PX = 1000;

async function loadDocument(uri, password) {
  // `copyPdfLibrary` provides these files. pdf.js runs on the main thread once its worker module is loaded there.
  const [{ getDocument }] = await Promise.all([
    import(/* @metro-ignore */ '/pdf.min.mjs'),
    import(/* @metro-ignore */ '/pdf.worker.min.mjs'),
  ]);
  return getDocument({ data: await getBlob(uri).arrayBuffer(), password }).promise;
}

/** The canvas has the role `document`, and the page's text as its accessible name. */
async function renderPage(page) {
  const viewport = page.getViewport({ scale: RENDER_WIDTH_PX / page.getViewport({ scale: 1 }).width });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.width = '100%';
  await page.render({ canvas, viewport }).promise;
  const { items } = await page.getTextContent();
  canvas.role = 'document';
  canvas.ariaLabel = items.map((item) => item.str).join(' ');
  return canvas;
}

async function renderPages(uri, password) {
  const pdf = await loadDocument(uri, password);
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    canvases.push(await renderPage(await pdf.getPage(pageNumber)));
  }
  await pdf.destroy();
  return canvases;
}

export function PdfView({ uri, password, style, onPageChange, onPasswordError, onError }) {
  const pagesRef = useRef(null);

  const showPages = useEffectEvent((canvases) => {
    pagesRef.current?.replaceChildren(...canvases);
    onPageChange(1, canvases.length);
  });
  const reportError = useEffectEvent((error) =>
    error.name === 'PasswordException' ? onPasswordError() : onError(),
  );

  useEffect(() => {
    renderPages(uri, password).then(
      (canvases) => showPages(canvases),
      (error) => reportError(error),
    );
  }, [uri, password]);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const pageCount = pagesRef.current.childElementCount;
    const scrolledRatio = contentOffset.y / (contentSize.height - layoutMeasurement.height);
    onPageChange(1 + Math.round(scrolledRatio * (pageCount - 1)), pageCount);
  }

  return (
    <ScrollView scrollEventThrottle={100} style={style} onScroll={handleScroll}>
      <div ref={pagesRef} style={{ display: 'grid', gap: 10 }} />
    </ScrollView>
  );
}

import { useEffect, useState } from 'react';

async function measurePage(pdf, page) {
  const { width, height } = (await pdf.getPage(page)).getViewport({ scale: 1 });
  return { width, height };
}

/**
 * Returns each page's size. Measuring a thousand pages would delay the first drawing, so until
 * `hasDrawnPage`, all take the size of `initialPage`.
 */
export function usePageSizes(pdf, { initialPage, hasDrawnPage, onError }) {
  const [pageSizes, setPageSizes] = useState(null);

  useEffect(() => {
    if (!pdf) return undefined;
    let isCurrent = true;
    const pages = Array.from({ length: pdf.numPages }, (_, index) => index + 1);
    const measurement = hasDrawnPage
      ? Promise.all(pages.map((page) => measurePage(pdf, page)))
      : measurePage(pdf, initialPage).then((size) => pages.map(() => size));
    measurement.then(
      (sizes) => isCurrent && setPageSizes(sizes),
      (error) => isCurrent && onError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [pdf, initialPage, hasDrawnPage, onError]);

  return pageSizes;
}

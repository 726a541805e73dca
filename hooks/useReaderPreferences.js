import { useState } from 'react';

import { useReadingStore } from '../stores/readingStore';

export const TEXT_SCALES = [0.85, 1, 1.15, 1.3, 1.5, 1.75];

/**
 * A Reader opens in `requestedMode`, or else in the mode that the user last chose.
 * @param {'pdf' | 'text' | undefined} requestedMode
 */
export function useReaderPreferences(requestedMode) {
  const { viewMode: preferredMode, textScale } = useReadingStore((state) => state.preferences);
  const setPreferences = useReadingStore((state) => state.setPreferences);
  const [viewMode, setViewMode] = useState(requestedMode ?? preferredMode);

  return {
    isTextView: viewMode === 'text',
    textScale,
    toggleViewMode() {
      const nextMode = viewMode === 'text' ? 'pdf' : 'text';
      setViewMode(nextMode);
      setPreferences({ viewMode: nextMode });
    },
    setTextScale: (nextScale) => setPreferences({ textScale: nextScale }),
  };
}

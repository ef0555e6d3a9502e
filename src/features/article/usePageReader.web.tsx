import type { PageReader } from './usePageReader';

/** A browser has no web view, so the page gets a tab. */
export function usePageReader(): PageReader {
  return {
    open: (url) => window.open(url, '_blank', 'noopener,noreferrer'),
    page: null,
  };
}

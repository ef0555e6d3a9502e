import { type ReactElement, useState } from 'react';
import { FullPage } from './components/FullPage';

export interface PageReader {
  readonly open: (url: string) => void;
  /** Takes the summary's place while a page is open. */
  readonly page: ReactElement | null;
}

export function usePageReader(): PageReader {
  const [url, setUrl] = useState<string | null>(null);
  return {
    open: setUrl,
    page: url ? <FullPage url={url} onBack={() => setUrl(null)} /> : null,
  };
}

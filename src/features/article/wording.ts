export const ARTICLE_WORDS = {
  untitled: 'Aircraft type',
  loading: 'Loading the article',
  missing: 'No article for this type',
  failed: 'The article did not load. Your connection or Wikipedia may be down.',
  retry: 'Retry',
  fullPage: 'Read the full article',
  imageCredit: 'Picture credit and licence',
  back: 'Summary',
  close: 'Close',
} as const;

import { z } from 'zod';

const ENCYCLOPEDIA_PAGE = /^https:\/\/([a-z-]+\.)*wiki[pm]edia\.org(\/|$)/;

/** Wikipedia, and Wikimedia, which holds its pictures and their credits. */
export function isEncyclopediaUrl(url: string): boolean {
  return ENCYCLOPEDIA_PAGE.test(url);
}

const encyclopediaUrl = z.string().regex(ENCYCLOPEDIA_PAGE);

export const articleSchema = z.object({
  title: z.string(),
  extract: z.string(),
  /** Who wrote the extract, and its licence. */
  textCredit: z.string(),
  articleUrl: encyclopediaUrl,
  imageUrl: encyclopediaUrl.nullable(),
  /** The picture's own page, which names its author and licence. */
  imageCreditUrl: encyclopediaUrl.nullable(),
});

export type Article = Readonly<z.infer<typeof articleSchema>>;

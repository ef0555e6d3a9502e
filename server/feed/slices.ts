const SLICE_CHARACTERS = 200_000;

export interface Slices {
  /** The answer without the rows of `lists`. */
  readonly envelope: string;
  /** JSON lists of rows. */
  readonly lists: readonly string[];
}

/**
 * Parsing a world answer in one go holds every phone for 50 ms and more, so it
 * is cut between rows. The quotes around "hex" cannot occur inside a string.
 */
export function slicesOf(text: string): Slices {
  const seam = /,(?=\s*\{\s*"hex"\s*:)/g;
  const cuts: number[] = [];
  for (;;) {
    seam.lastIndex += SLICE_CHARACTERS;
    const found = seam.exec(text);
    if (!found) break;
    cuts.push(found.index);
  }
  if (cuts.length < 2) return { envelope: text, lists: [] };
  return {
    envelope: text.slice(0, cuts[0]) + text.slice(cuts.at(-1)),
    lists: cuts
      .slice(0, -1)
      .map((cut, index) => `[${text.slice(cut + 1, cuts[index + 1])}]`),
  };
}

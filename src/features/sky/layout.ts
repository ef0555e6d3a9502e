export type Density = 'compact' | 'regular' | 'grand';

export interface Layout {
  /**
   * `column`: card, scope, readout. `beside`: the scope next to the rest.
   * `above`: an upright tablet, where a scope beside the card would be no
   * larger than a phone's, so card and readout share a row above it.
   */
  readonly kind: 'column' | 'beside' | 'above';
  readonly density: Density;
}

export const MIN_SCOPE_PT = 270;

/** The size is that inside the safe area. */
export function layoutFor(widthPt: number, heightPt: number): Layout {
  if (widthPt > heightPt && widthPt >= 600) {
    const isGrand = widthPt >= 1000 && heightPt >= 700;
    const density = isGrand ? 'grand' : heightPt >= 540 ? 'regular' : 'compact';
    return { kind: 'beside', density };
  }
  if (widthPt >= 720) return { kind: 'above', density: 'grand' };
  return { kind: 'column', density: heightPt >= 750 ? 'regular' : 'compact' };
}

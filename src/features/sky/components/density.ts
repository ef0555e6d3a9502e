import type { Density } from '../layout';

interface Sizes {
  readonly titlePt: number;
  readonly emptyTitlePt: number;
  readonly namePt: number;
  readonly cuePt: number;
  readonly detailPt: number;
  readonly figurePt: number;
  readonly unitPt: number;
  /** Every card is this tall, so that the scope stays put as they change. */
  readonly card: string;
  readonly readout: string;
  readonly gap: string;
}

export const SIZES: Readonly<Record<Density, Sizes>> = {
  compact: {
    titlePt: 26,
    emptyTitlePt: 25,
    namePt: 16,
    cuePt: 15,
    detailPt: 13,
    figurePt: 16,
    unitPt: 12,
    card: 'min-h-[176px] gap-1 px-5 py-2.5',
    readout: 'min-h-[84px] px-5 py-1.5',
    gap: 'gap-1',
  },
  regular: {
    titlePt: 40,
    emptyTitlePt: 38,
    namePt: 19,
    cuePt: 18,
    detailPt: 14,
    figurePt: 21,
    unitPt: 12,
    card: 'min-h-[232px] gap-2 px-5 py-4',
    readout: 'min-h-[112px] px-5 py-2',
    gap: 'gap-2',
  },
  grand: {
    titlePt: 68,
    emptyTitlePt: 44,
    namePt: 27,
    cuePt: 25,
    detailPt: 20,
    figurePt: 32,
    unitPt: 16,
    card: 'min-h-[336px] gap-4 px-7 py-6',
    readout: 'min-h-[200px] px-7 py-4',
    gap: 'gap-5',
  },
};

/** The disc that holds the arrow. */
export function discPt(density: Density): number {
  return Math.round(SIZES[density].cuePt * 2.2);
}

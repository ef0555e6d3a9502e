import type { Blip } from '../blips';
import { OBSERVER_DOT_PT } from '../dial';
import type { Plot } from '../plot';
import { polar } from '../projection';
import type { Ring } from '../rings';
import type { Point, Standing } from '../types';
import { SCOPE_WORDS } from '../wording';
import {
  altitudeLine,
  DETAIL_PT,
  INSET_PT,
  LINE_PT,
  TITLE_PT,
  widthPt,
} from './text';

export type Voice = Standing | 'focus' | 'stale' | 'observer' | 'ring';

/** One of the places where a label may sit. */
export interface Seat {
  /** What the label hangs from. It turns with the dial. */
  readonly anchor: Point;
  /** From the anchor to the label's middle. It stays upright. */
  readonly offset: Point;
  readonly leader: {
    readonly bearingDeg: number;
    readonly fromPt: number;
    readonly toPt: number;
    readonly isLong: boolean;
  } | null;
  /** How much worse than the best seat this one reads. */
  readonly cost: number;
}

export interface Request {
  readonly key: string;
  readonly voice: Voice;
  readonly title: string;
  readonly detail: string;
  readonly widthPt: number;
  readonly heightPt: number;
  readonly seatCount: number;
  readonly seatAt: (index: number) => Seat;
}

const SIDES_DEG = [90, 270, 45, 135, 315, 225, 180, 0];
const LEADERS_PT = [6, 17, 30];
/** From south-southeast outward both ways, so that the labels line up when they can. */
const RING_SEATS_DEG = Array.from(
  { length: 24 },
  (_, index) => 150 + Math.ceil(index / 2) * (index % 2 ? 15 : -15),
);

function around(
  anchor: Point,
  radiusPt: number,
  words: Pick<Request, 'key' | 'voice' | 'title' | 'detail'>,
  { input: { dial } }: Plot,
): Request {
  const { key, voice, title, detail } = words;
  const textPt = Math.max(widthPt(title, TITLE_PT), widthPt(detail, DETAIL_PT));
  const width = (textPt + 2 * INSET_PT) * dial.textScale;
  const height = (detail ? 2 : 1) * LINE_PT * dial.textScale;
  const seatAt = (index: number): Seat => {
    const side = index % SIDES_DEG.length;
    const tier = Math.floor(index / SIDES_DEG.length);
    const bearingDeg = SIDES_DEG[side] ?? 0;
    const toPt = radiusPt + (LEADERS_PT[tier] ?? 0) * dial.markScale;
    const way = polar(bearingDeg, 1);
    const isSlanted = bearingDeg % 90 !== 0;
    const risePt = height / 2 - (isSlanted ? 3 : 0);
    return {
      anchor,
      offset: {
        x: way.x * toPt + (Math.round(way.x) * width) / 2,
        y: way.y * toPt + Math.round(way.y) * risePt,
      },
      leader:
        voice === 'observer' && tier === 0
          ? null
          : { bearingDeg, fromPt: radiusPt, toPt, isLong: tier > 0 },
      cost: side * 0.02 + tier ** 2 * 0.6,
    };
  };
  return {
    key,
    voice,
    title,
    detail,
    widthPt: width,
    heightPt: height,
    seatCount: SIDES_DEG.length * LEADERS_PT.length,
    seatAt,
  };
}

function voiceOf({ member: { standing }, isFocus, isStale }: Blip): Voice {
  if (isStale) return 'stale';
  return isFocus && standing === 'ordinary' ? 'focus' : standing;
}

export function blipRequest(blip: Blip, plot: Plot): Request {
  const words = {
    key: blip.icao24,
    voice: voiceOf(blip),
    title: blip.member.identity.label,
    detail: altitudeLine(blip.member, plot.input.units),
  };
  return around(blip, blip.radiusPt, words, plot);
}

export function observerRequest(plot: Plot): Request {
  return around(
    plot.observer,
    (OBSERVER_DOT_PT - 2) * plot.input.dial.markScale,
    { key: 'you', voice: 'observer', title: SCOPE_WORDS.you, detail: '' },
    plot,
  );
}

export function ringRequest({ text, radiusPt }: Ring, plot: Plot): Request {
  const { textScale } = plot.input.dial;
  return {
    key: text,
    voice: 'ring',
    title: '',
    detail: text,
    widthPt: (widthPt(text, DETAIL_PT) + 2 * INSET_PT) * textScale,
    heightPt: LINE_PT * textScale,
    seatCount: RING_SEATS_DEG.length,
    seatAt: (index) => {
      return {
        anchor: polar(RING_SEATS_DEG[index] ?? 0, radiusPt),
        offset: { x: 0, y: 0 },
        leader: null,
        cost: Math.sqrt(index) * 0.6,
      };
    },
  };
}

import type { Blip } from '../blips';
import { type Dial, OBSERVER_DOT_PT } from '../dial';
import type { Plot } from '../plot';
import type { Ring } from '../rings';
import type { Standing } from '../types';
import { SCOPE_WORDS } from '../wording';
import { type Seating, type Size, seatsAlong, seatsAround } from './seats';
import { altitudeLine, sizeOf } from './text';

export type Voice = Standing | 'focus' | 'stale' | 'observer' | 'ring';

export interface Request extends Size {
  readonly key: string;
  readonly voice: Voice;
  readonly title: string;
  readonly detail: string;
  readonly seating: Seating;
}

function request(
  { key, voice, title, detail }: Omit<Request, keyof Size | 'seating'>,
  { textScale }: Dial,
  seatingFor: (size: Size) => Seating,
): Request {
  const size = sizeOf(title, detail, textScale);
  const { widthPt, heightPt } = size;
  const seating = seatingFor(size);
  return { key, voice, title, detail, widthPt, heightPt, seating };
}

function voiceOf({ member: { standing }, isFocus, isStale }: Blip): Voice {
  if (isStale) return 'stale';
  return isFocus && standing === 'ordinary' ? 'focus' : standing;
}

export function blipRequest(blip: Blip, { input }: Plot): Request {
  const words = {
    key: blip.icao24,
    voice: voiceOf(blip),
    title: blip.member.identity.label,
    detail: altitudeLine(blip.member, input.units),
  };
  return request(words, input.dial, (size) =>
    seatsAround(blip, blip.radiusPt, size, input.dial.markScale),
  );
}

export function observerRequest({ observer, input: { dial } }: Plot): Request {
  const { markScale } = dial;
  return request(
    { key: 'you', voice: 'observer', title: SCOPE_WORDS.you, detail: '' },
    dial,
    (size) =>
      seatsAround(observer, (OBSERVER_DOT_PT - 2) * markScale, size, markScale),
  );
}

export function ringRequest({ text, radiusPt }: Ring, plot: Plot): Request {
  return request(
    { key: text, voice: 'ring', title: '', detail: text },
    plot.input.dial,
    () => seatsAlong(radiusPt),
  );
}

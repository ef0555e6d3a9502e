import { type Blip, type BlipTest, isNoteworthy } from '../blips';
import type { Plot } from '../plot';
import { floorOf } from './floor';
import { type Quota, quotaOf } from './quota';
import {
  blipRequest,
  observerRequest,
  type Request,
  ringRequest,
} from './requests';
import { type Label, labelAt } from './seating';
import { type Need, renew, type Tenure } from './tenure';

export interface Layout {
  readonly upDeg: number;
  readonly labels: readonly Label[];
  readonly tenures: ReadonlyMap<string, Tenure>;
}

/** A label that is up keeps its rank until another is this much higher. */
const INCUMBENT_DEG = 8;

function isShownIn(layout: Layout | null, { icao24 }: Blip): boolean {
  return layout?.tenures.get(icao24)?.isShown === true;
}

/** The foremost blips, and those that have a label now. */
export function mayBeLabelled(
  last: Layout | null,
  { candidates }: Quota,
): BlipTest {
  return (blip, rank) => rank < candidates || isShownIn(last, blip);
}

/** Seats labels in order of importance. Ring labels take what room is left. */
export function nextLayout(
  last: Layout | null,
  plot: Plot,
  upDeg: number,
  nowMs: number,
): Layout {
  const before = last?.tenures ?? new Map<string, Tenure>();
  const floor = floorOf(plot, upDeg, last !== null && last.upDeg !== upDeg);
  const quota = quotaOf(plot.input.dial, floor.isPacked);
  const worth = (blip: Blip): number =>
    blip.member.importance + (isShownIn(last, blip) ? INCUMBENT_DEG : 0);
  const aircraft = plot.active
    .filter(mayBeLabelled(last, quota))
    .filter(({ member }) => !member.isLeaving)
    .sort((a, b) => worth(b) - worth(a));
  const requests = new Map<Blip, Request>();
  const requestOf = (blip: Blip): Request => {
    const request = requests.get(blip) ?? blipRequest(blip, plot);
    requests.set(blip, request);
    return request;
  };
  for (const blip of aircraft) {
    const was = before.get(blip.icao24);
    if (!was?.isShown || was.seatIndex === null) continue;
    const { room } = labelAt(requestOf(blip), was.seatIndex, floor, was.shift);
    floor.claims.set(blip.icao24, room);
  }

  const labels: Label[] = [];
  const tenures = new Map<string, Tenure>();
  const moment = { nowMs, isGliding: plot.glide !== null };
  const place = (request: Request, need: Need): boolean => {
    const { key } = request;
    floor.claims.delete(key);
    const { label, tenure } = renew(
      request,
      need,
      before.get(key),
      floor,
      moment,
    );
    tenures.set(key, tenure);
    if (label) {
      labels.push(label);
      floor.taken.push(label.room);
      if (label.stem) floor.stems.push(label.stem);
    }
    return label !== null;
  };

  place(observerRequest(plot), 'needed');
  const unseated = new Set(aircraft);
  const fillTo = (count: number, needOf: (blip: Blip) => Need): void => {
    for (const blip of unseated) {
      if (aircraft.length - unseated.size >= count) break;
      if (place(requestOf(blip), needOf(blip))) unseated.delete(blip);
    }
    floor.claims.clear();
  };
  fillTo(quota.most, (blip) => (isNoteworthy(blip) ? 'needed' : 'spare'));
  for (const [count, need] of quota.rounds) fillTo(count, () => need);
  for (const ring of plot.rings) {
    if (ring.opacity > 0.5)
      place(ringRequest(ring, plot), floor.isPacked ? 'needed' : 'wanted');
  }
  return { upDeg, labels, tenures };
}

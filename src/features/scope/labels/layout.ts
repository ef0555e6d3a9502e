import { foremost, importanceOf } from '../importance';
import type { Plot } from '../plot';
import { floorOf } from './floor';
import {
  blipRequest,
  observerRequest,
  type Request,
  ringRequest,
} from './requests';
import {
  bestSeat,
  coverCost,
  type Floor,
  fits,
  type Label,
  labelAt,
  type Tenure,
} from './seating';

export interface Layout {
  readonly upDeg: number;
  readonly labels: readonly Label[];
  readonly tenures: ReadonlyMap<string, Tenure>;
}

/** A label that is up keeps its rank until another is this much higher. */
const INCUMBENT_DEG = 8;
const AFTER_MOVE_MS = 10_000;
const REVIEW_MS = 2000;

/** About one label for each 6,000 square points of face, at phone text size. */
function mostLabels({ input: { dial } }: Plot): number {
  const area = Math.PI * (dial.facePt / dial.textScale) ** 2;
  return Math.max(9, Math.min(20, Math.round(area / 6000)));
}

function seat(
  request: Request,
  was: Tenure | undefined,
  floor: Floor,
  when: { readonly nowMs: number; readonly isGliding: boolean },
): { label: Label | null; reviewAtMs: number } {
  const { nowMs, isGliding } = when;
  const old =
    was?.seatIndex == null
      ? null
      : labelAt(request, was.seatIndex, floor.onScreen);
  const held = old && fits(old, floor, !was?.isShown) ? old : null;
  // In a glide a label rides along or hides, and all are reviewed at its end.
  if (isGliding) return { label: was?.isShown ? held : null, reviewAtMs: 0 };
  if (was && nowMs < was.reviewAtMs && (held || !was.isShown)) {
    return { label: was.isShown ? held : null, reviewAtMs: was.reviewAtMs };
  }
  const label =
    held && coverCost(held, floor) < 1 ? held : bestSeat(request, held, floor);
  const hasMoved = label !== null && old !== null && label !== held;
  return { label, reviewAtMs: nowMs + (hasMoved ? AFTER_MOVE_MS : REVIEW_MS) };
}

/** Seats labels in order of importance. Ring labels take what room is left. */
export function nextLayout(
  last: Layout | null,
  plot: Plot,
  upDeg: number,
  nowMs: number,
): Layout {
  const before = last?.tenures ?? new Map<string, Tenure>();
  const most = mostLabels(plot);
  const blips = foremost(
    plot.blips.filter(({ member }) => !member.isLeaving),
    most * 2,
    (blip) =>
      importanceOf(blip) +
      (before.get(blip.icao24)?.isShown ? INCUMBENT_DEG : 0),
  );
  const you = observerRequest(plot);
  const aircraft = blips.map((blip) => blipRequest(blip, plot));
  const rings = plot.rings
    .filter(({ opacity }) => opacity > 0.5)
    .map((ring) => ringRequest(ring, plot));

  const floor = floorOf(plot, upDeg);
  for (const request of aircraft) {
    const was = before.get(request.key);
    if (!was?.isShown || was.seatIndex === null) continue;
    const { room } = labelAt(request, was.seatIndex, floor.onScreen);
    floor.claims.set(request.key, room);
  }

  const labels: Label[] = [];
  const tenures = new Map<string, Tenure>();
  const when = { nowMs, isGliding: plot.glide !== null };
  const place = (request: Request): void => {
    const was = before.get(request.key);
    floor.claims.delete(request.key);
    const { label, reviewAtMs } = seat(request, was, floor, when);
    tenures.set(request.key, {
      seatIndex: label?.seatIndex ?? was?.seatIndex ?? null,
      isShown: label !== null,
      reviewAtMs,
    });
    if (!label) return;
    labels.push(label);
    floor.taken.push(label.room);
  };
  place(you);
  const limit = labels.length + most;
  for (const request of aircraft) if (labels.length < limit) place(request);
  floor.claims.clear();
  rings.forEach(place);
  return { upDeg, labels, tenures };
}

import { RAD_PER_DEG, signedDeg } from '../../../shared/geo/angles';
import { positionAt } from '../../traffic/predict';
import { OBSERVER_DOT_PT } from '../dial';
import { apartPt, projector, rotator } from '../projection';

/** Written apart from the layout's own geometry, so that it can disagree. */
function edges({ request, seat }, turn) {
  const middle = turn(seat.middle);
  const left = middle.x - request.widthPt / 2;
  const top = middle.y - request.heightPt / 2;
  return {
    left,
    top,
    right: left + request.widthPt,
    bottom: top + request.heightPt,
  };
}

function overlapsIn({ plot, layout }) {
  const turn = rotator(-layout.upDeg);
  const boxes = layout.labels.map((label) => edges(label, turn));
  const discs = [
    [turn(plot.observer), OBSERVER_DOT_PT * plot.input.dial.markScale],
  ];
  if (plot.focus) discs.push([turn(plot.focus), plot.focus.radiusPt]);
  let count = 0;
  for (const [index, a] of boxes.entries()) {
    for (const b of boxes.slice(index + 1)) {
      if (
        a.left < b.right &&
        b.left < a.right &&
        a.top < b.bottom &&
        b.top < a.bottom
      )
        count++;
    }
    for (const [centre, radiusPt] of discs) {
      const x = Math.min(a.right, Math.max(a.left, centre.x));
      const y = Math.min(a.bottom, Math.max(a.top, centre.y));
      if (apartPt({ x, y }, centre) < radiusPt) count++;
    }
  }
  return count;
}

function sideOf({ seatIndex, seat: { middle } }, blip) {
  const deg = Math.atan2(middle.x - blip.x, blip.y - middle.y) / RAD_PER_DEG;
  return { seatIndex, deg };
}

/** Any hop is a change of side, and so is a slide of more than an eighth of a turn. */
function isSameSide(a, b) {
  return (
    a.seatIndex === b.seatIndex && Math.abs(signedDeg(a.deg - b.deg)) <= 45
  );
}

/** The scope's promises, measured over a run of frames. Shares are of time. */
export function audit(frames) {
  const sum = {
    overlaps: 0,
    offScope: 0,
    stepPt: 0,
    draws: 0,
    moves: 0,
    shows: 0,
  };
  const ms = {
    all: 0,
    few: 0,
    fewLabelled: 0,
    many: 0,
    manyLabelled: 0,
    labels: 0,
    blips: 0,
    astray: 0,
  };
  const sides = new Map();
  let shown = new Set();
  let last = null;
  for (const frame of frames) {
    const { plot, layout } = frame;
    const { inView, dial } = plot.input;
    const forMs = last ? plot.atMs - last.atMs : 0;
    const blips = new Map(plot.blips.map((blip) => [blip.icao24, blip]));
    const project = projector(plot.lens, dial.plotPt);
    sum.draws++;
    sum.overlaps += overlapsIn(frame);
    for (const { icao24, track } of inView) {
      const blip = blips.get(icao24);
      if (!blip || Math.hypot(blip.x, blip.y) > dial.plotPt + 1e-6)
        sum.offScope++;
      else if (apartPt(blip, project(positionAt(track, plot.atMs))) > 5)
        ms.astray += forMs;
    }
    const isGlide = plot.glide !== null || last?.glide !== null;
    for (const was of isGlide ? [] : last.blips) {
      const blip = blips.get(was.icao24);
      if (blip) sum.stepPt = Math.max(sum.stepPt, apartPt(blip, was));
    }
    const labels = layout.labels.filter(({ key }) => blips.has(key));
    for (const label of labels) {
      const side = sideOf(label, blips.get(label.key));
      const was = sides.get(label.key);
      if (!shown.has(label.key)) sum.shows++;
      if (was && isSameSide(was, side)) continue;
      if (was) sum.moves++;
      sides.set(label.key, side);
    }
    shown = new Set(labels.map(({ key }) => key));
    ms.all += forMs;
    ms.blips += forMs * inView.length;
    ms.labels += forMs * labels.length;
    if (inView.length <= 8) {
      ms.few += forMs * inView.length;
      ms.fewLabelled += forMs * labels.length;
    } else if (!isGlide) {
      ms.many += forMs;
      if (labels.length >= 8) ms.manyLabelled += forMs;
    }
    last = plot;
  }
  return {
    overlaps: sum.overlaps,
    offScope: sum.offScope,
    longestStepPt: sum.stepPt,
    labelledOfFew: ms.few ? ms.fewLabelled / ms.few : 1,
    eightOfMany: ms.many ? ms.manyLabelled / ms.many : 1,
    movesPerMinute: ms.labels ? (sum.moves * 60_000) / ms.labels : 0,
    showsPerMinute: ms.labels ? (sum.shows * 60_000) / ms.labels : 0,
    astray: ms.blips ? ms.astray / ms.blips : 0,
    drawsPerS: (sum.draws * 1000) / ms.all,
  };
}

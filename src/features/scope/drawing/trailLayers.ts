import type { Plot } from '../plot';
import type { Point } from '../types';
import { hueOf } from './blipLayers';
import type { Layer } from './layer';
import { linePath } from './paths';

const TONES = [1, 0.72, 0.48, 0.28, 0.12];

/** Cuts a trail into one stretch for each tone. */
function stretch(points: readonly Point[], tone: number): string {
  const cut = (at: number): number =>
    Math.ceil((at * (points.length - 1)) / TONES.length);
  return linePath(points.slice(cut(tone), cut(tone + 1) + 1));
}

function trace({ trails, input }: Plot): Layer[] {
  const { markScale } = input.dial;
  const own = trails.find(({ blip }) => blip.isFocus);
  const others = trails.filter((trail) => trail !== own);
  return TONES.flatMap((strength, tone): Layer[] => [
    {
      id: `trails-${tone}`,
      d: others.map(({ points }) => stretch(points, tone)).join(''),
      stroke: input.isGrey ? 'stale' : 'pencil',
      widthPt: 1.4 * markScale,
      opacity: 0.55 * strength,
    },
    {
      id: `focus-trail-${tone}`,
      d: own ? stretch(own.points, tone) : '',
      stroke: own && hueOf(own.blip),
      widthPt: 2.4 * markScale,
      opacity: 0.75 * strength ** 0.6,
    },
  ]);
}

const traced = new WeakMap<Plot['trails'], Layer[]>();

/** In a packed sky the trails outlive a draw, and are traced once. */
export function trailLayers(plot: Plot): Layer[] {
  const layers = traced.get(plot.trails) ?? trace(plot);
  traced.set(plot.trails, layers);
  return layers;
}

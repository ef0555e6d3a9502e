import type { Blip } from '../blips';
import { OBSERVER_DOT_PT } from '../dial';
import { centredOn } from '../lens';
import type { Plot } from '../plot';
import { blipLayers, hueOf, laneLayers } from './blipLayers';
import type { Layer } from './layer';
import { FLAT, levelsOf } from './levels';
import { circlePath, linePath, wedgePath } from './paths';
import { trailLayers } from './trailLayers';

const CENTRE = { x: 0, y: 0 };
const SHADES = { partly: 0.35, blocked: 0.8 } as const;

/** The wedges start at the observer, so they are true only from the centre. */
function shadeLayers({ input, glide }: Plot): Layer[] {
  const { sectors } = input.viewpoint;
  if (!sectors || glide || centredOn(input) !== null) return [];
  return Object.entries(SHADES).map(([obstruction, opacity]) => ({
    id: obstruction,
    d: sectors
      .map((own, octant) =>
        own === obstruction
          ? wedgePath(octant * 45 - 22.5, octant * 45 + 22.5, input.dial.facePt)
          : '',
      )
      .join(''),
    fill: 'well',
    opacity,
  }));
}

function ringLayers({ rings, input }: Plot): Layer[] {
  return rings.map(({ text, radiusPt, opacity }) => ({
    id: `ring-${text}`,
    d: circlePath(CENTRE, radiusPt),
    stroke: 'ring',
    widthPt: input.dial.markScale,
    opacity: Math.round(opacity * 5) / 5,
  }));
}

function courseLayers(focus: Blip, plot: Plot): Layer[] {
  const { course, observer, input } = plot;
  const { markScale } = input.dial;
  const stroke = hueOf(focus);
  return [
    {
      id: 'sight-line',
      d: linePath([observer, focus]),
      stroke: 'print',
      widthPt: markScale,
      opacity: 0.55,
    },
    {
      id: 'course',
      d: linePath(course?.points ?? []),
      stroke,
      widthPt: 2 * markScale,
      dashPt: 4.5 * markScale,
    },
    {
      id: 'closest',
      d: course?.closest ? circlePath(course.closest, 3.4 * markScale) : '',
      fill: 'panel',
      stroke,
      widthPt: 1.8 * markScale,
    },
  ];
}

function focusRingLayers(focus: Blip, { input }: Plot): Layer[] {
  const d = circlePath(focus, focus.radiusPt - input.dial.markScale);
  const live = focus.member.standing === 'emergency' ? 'amber' : 'beacon';
  const stroke = focus.isStale ? 'stale' : live;
  const widthPt = 2 * input.dial.markScale;
  return [
    { id: 'focus-veil', d, fill: 'panel', opacity: 0.78 },
    { id: 'focus-ring', d, fill: stroke, fillOpacity: 0.12, stroke, widthPt },
  ];
}

/** Bottom to top. */
export function layersOf(plot: Plot): Layer[] {
  const { isPacked, active, lanes, focus, observer, input } = plot;
  const { dial } = input;
  const others = active.filter((blip) => blip !== focus);
  const levels = isPacked ? FLAT : levelsOf(others);
  const layers: Layer[] = [
    ...shadeLayers(plot),
    ...ringLayers(plot),
    ...trailLayers(plot),
    ...lanes.flatMap((lane) => laneLayers(lane, dial)),
    ...blipLayers('blips', others, dial, levels),
    ...(focus ? courseLayers(focus, plot) : []),
    ...(focus ? focusRingLayers(focus, plot) : []),
    {
      id: 'observer',
      d: circlePath(observer, (OBSERVER_DOT_PT - 1) * dial.markScale),
      fill: 'print',
      stroke: 'panel',
      widthPt: 2 * dial.markScale,
    },
    ...blipLayers('focus', focus ? [focus] : [], dial),
  ];
  return layers.filter(({ d }) => d !== '');
}

import type { Hue } from '../../../shared/design/tokens';
import type { Blip } from '../blips';
import type { Dial } from '../dial';
import type { Lane } from '../lanes';
import type { Standing } from '../types';
import type { Layer } from './layer';
import { FLAT, type Levels, TOP_LEVEL } from './levels';
import { FRAMES, SILHOUETTES } from './outlines';
import { circlePath, outlinePath } from './paths';

const HUES: Readonly<Record<Standing, Hue>> = {
  ordinary: 'print',
  operator: 'operator',
  military: 'military',
  special: 'special',
  emergency: 'amber-print',
};

const FADE_STEPS = 5;

export function hueOf({ member: { standing }, isFocus, isStale }: Blip): Hue {
  if (isStale) return 'stale';
  return isFocus && standing === 'ordinary' ? 'beacon' : HUES[standing];
}

function fadeOf({ member }: Blip): number {
  return Math.ceil(member.opacity * FADE_STEPS) / FADE_STEPS;
}

function bodyPath(blip: Blip): string {
  const { member, pointingDeg, sizePt } = blip;
  const shape = member.isOutOfView ? 'unknown' : member.identity.shape;
  // An arrowhead would claim a direction that nobody broadcast.
  if (shape === 'unknown' && pointingDeg === null) {
    return circlePath(blip, sizePt * 0.4);
  }
  // A frame is sized for a heavy, so the rest grow to fill it.
  const fill = member.standing === 'ordinary' || shape === 'heavy' ? 1 : 1.12;
  return outlinePath(SILHOUETTES[shape], blip, pointingDeg ?? 0, sizePt * fill);
}

function paintOf(blip: Blip): string {
  const { standing, isOutOfView, opacity } = blip.member;
  const isPlain = standing === 'ordinary' && opacity === 1 && !isOutOfView;
  return isPlain
    ? hueOf(blip)
    : `${standing}-${hueOf(blip)}-${isOutOfView ? 'hollow' : 'solid'}-${fadeOf(blip)}`;
}

function groupLayers(
  id: string,
  group: [Blip, ...Blip[]],
  dial: Dial,
  isOver: boolean,
): Layer[] {
  const [first] = group;
  const { standing, isOutOfView } = first.member;
  const hue = hueOf(first);
  const opacity = fadeOf(first);
  const widthPt = 1.2 * dial.markScale;
  const isAmber = hue === 'amber-print' && !isOutOfView;
  const d = group.map(bodyPath).join('');
  const bodies: Layer = isOutOfView
    ? { id, d, stroke: hue, widthPt, opacity }
    : { id, d, fill: isAmber ? 'on-amber' : hue, opacity };
  if (standing === 'ordinary') {
    const edge: Layer = {
      id: `${id}-edge`,
      d,
      stroke: 'panel',
      widthPt: 2 * dial.markScale,
      opacity,
    };
    return isOver ? [edge, bodies] : [bodies];
  }
  const framePath = (blip: Blip): string =>
    outlinePath(FRAMES[standing], blip, blip.pointingDeg ?? 0, blip.sizePt);
  const frames: Layer = {
    id: `${id}-frame`,
    d: group.map(framePath).join(''),
    fill: isAmber ? 'amber' : 'panel',
    fillOpacity: isAmber ? 1 : 0.85,
    stroke: hue,
    widthPt,
    opacity,
  };
  return [frames, bodies];
}

const STACK = Object.keys(HUES);

/** A few paths for any number of blips: one for each paint and level in use. */
export function blipLayers(
  name: string,
  blips: readonly Blip[],
  dial: Dial,
  levels: Levels = FLAT,
): Layer[] {
  const groups = new Map<string, [Blip, ...Blip[]]>();
  for (const blip of blips) {
    const level = levels.get(blip);
    let paint = paintOf(blip);
    if (level) paint += `-over-${level}`;
    const group = groups.get(paint);
    if (group) group.push(blip);
    else groups.set(paint, [blip]);
  }
  const height = (blip: Blip): number =>
    STACK.indexOf(blip.member.standing) * (TOP_LEVEL + 1) +
    (levels.get(blip) ?? 0);
  return [...groups]
    .sort(([, [a]], [, [b]]) => height(a) - height(b))
    .flatMap(([paint, group]) =>
      groupLayers(`${name}-${paint}`, group, dial, levels.has(group[0])),
    );
}

const traced = new WeakMap<Lane, Layer[]>();

/** A lane outlives a draw, and is traced once. */
export function laneLayers(lane: Lane, dial: Dial): Layer[] {
  const layers =
    traced.get(lane) ??
    blipLayers(`blips-lane-${lane.every}`, lane.blips, dial);
  traced.set(lane, layers);
  return layers;
}

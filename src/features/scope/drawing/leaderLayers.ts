import type { Hue } from '../../../shared/design/tokens';
import type { Dial } from '../dial';
import type { Label } from '../labels/seating';
import { VOICE_HUES } from './caption';
import type { Layer } from './layer';
import { linePath } from './paths';

/** The line from each label to its blip. "You" needs none while it is close. */
export function leaderLayers(labels: readonly Label[], dial: Dial): Layer[] {
  const lines = new Map<Hue, string>();
  for (const { request, seat } of labels) {
    const { voice } = request;
    if (!seat.leader || (voice === 'observer' && !seat.isFar)) continue;
    const hue = voice === 'ordinary' ? 'pencil' : VOICE_HUES[voice];
    lines.set(hue, (lines.get(hue) ?? '') + linePath(seat.leader));
  }
  return Array.from(lines, ([stroke, d]) => ({
    id: `leaders-${stroke}`,
    d,
    stroke,
    widthPt: dial.markScale,
  }));
}

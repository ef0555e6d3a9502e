import { arcTiming } from './arc';
import { FADE_IN_MS, STEP_MS, type Turn } from './types';

const WHOLE_TURN = { transform: ['rotate(0deg)', 'rotate(360deg)'] };
const UNSEEN_STEP_DEG = 4;

/**
 * A browser has no UI thread, and repaints for each turn made by a script. An
 * animation leaves the frames between two steps to its compositor.
 */
export function turnElement(
  element: HTMLElement,
  { by, isReversed, fadesIn, isTiny }: Turn,
): () => void {
  const way = isReversed ? -1 : 1;
  const effect = new KeyframeEffect(element, WHOLE_TURN, { fill: 'both' });
  const animation = new Animation(effect);
  const step = (deg: number, lastDeg: number): void => {
    const isUnseen = isTiny && Math.abs(deg - lastDeg) < UNSEEN_STEP_DEG;
    const fromDeg = isUnseen ? deg : lastDeg;
    effect.updateTiming(arcTiming(way * fromDeg, way * deg, STEP_MS));
    // One start for all, so that a label and the dial under it turn together.
    animation.startTime = document.timeline.currentTime;
  };
  element.style.willChange = 'transform';
  if (fadesIn) element.animate({ opacity: [0, 1] }, FADE_IN_MS);
  step(by.getState(), by.getState());
  const unwatch = by.subscribe(step);
  return () => {
    unwatch();
    animation.cancel();
  };
}

import type { Palette } from '../../../shared/design/tokens';
import { turnElement } from '../../../shared/turning/turnElement';
import type { Turn } from '../../../shared/turning/types';
import type { Dial } from '../dial';
import {
  hasSamePlate,
  lineStyles,
  pixelOf,
  plateStyle,
} from '../drawing/caption';
import type { Label } from '../labels/seating';
import type { Point } from '../types';
import type { Part } from './keyed';
import { pinAt, setStyle } from './style';

function box(css: string, ...children: HTMLElement[]): HTMLElement {
  const element = document.createElement('div');
  element.style.cssText = css;
  element.append(...children);
  return element;
}

export function labelPart(
  key: string,
  dial: Dial,
  palette: Palette,
  turn: Turn,
): Part<Label> {
  const [title, detail] = [box(''), box('')];
  const plate = box(
    'display:flex;flex-direction:column;white-space:pre',
    title,
    detail,
  );
  const element = box('position:absolute', plate);
  plate.dataset.testid = `scope-label-${key}`;

  let was: Label | undefined;
  let wasAt: Point | undefined;
  const show = (label: Label): void => {
    const { request } = label;
    const at = pixelOf(label.seat.middle);
    if (at.x !== wasAt?.x || at.y !== wasAt.y) pinAt(element, at);
    if (request.title !== was?.request.title) title.textContent = request.title;
    if (request.detail !== was?.request.detail) {
      detail.textContent = request.detail;
    }
    if (request.voice !== was?.request.voice) {
      const styles = lineStyles(request.voice, dial, palette);
      setStyle(title, styles.title);
      setStyle(detail, styles.detail);
    }
    if (!was || !hasSamePlate(was, label)) setStyle(plate, plateStyle(label));
    was = label;
    wasAt = at;
  };
  const remove = turnElement(plate, turn);
  return { element, show, remove };
}

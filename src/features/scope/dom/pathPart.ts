import type { Palette } from '../../../shared/design/tokens';
import type { Layer } from '../drawing/layer';
import { paintsSame, pathProps } from '../drawing/pathProps';
import type { Part } from './keyed';

const SVG = 'http://www.w3.org/2000/svg';

export function pathPart(id: string, palette: Palette): Part<Layer> {
  const element = document.createElementNS(SVG, 'path');
  element.dataset.testid = `scope-${id}`;
  let was: Layer | undefined;
  const show = (layer: Layer): void => {
    if (layer.d !== was?.d) element.setAttribute('d', layer.d);
    if (!was || !paintsSame(was, layer)) {
      element.removeAttribute('style');
      Object.assign(element.style, pathProps(layer, palette));
    }
    was = layer;
  };
  return { element, show };
}

/** @jsxImportSource react */
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { usePalette } from '../../../shared/design/usePalette';
import { keyedChildren } from '../dom/keyed';
import { labelPart } from '../dom/labelPart';
import { pathPart } from '../dom/pathPart';
import { pinAt } from '../dom/style';
import { inSteadyOrder, pixelOf } from '../drawing/caption';
import type { Layer } from '../drawing/layer';
import { layersOf } from '../drawing/layers';
import { leaderLayers } from '../drawing/leaderLayers';
import type { Frame } from '../frame';
import type { Label } from '../labels/seating';
import type { FaceProps } from './Face';
import { Facing } from './Facing';
import { PIVOT } from './pivot';

/**
 * A browser has one thread for script, layout and paint, so a draw writes what
 * changed straight to the elements. React renders only their three holders.
 */
export function Face({
  frames,
  dial,
  hasCompass,
  up,
}: FaceProps): ReactElement {
  const palette = usePalette();
  const observer = useRef<HTMLDivElement>(null);
  const picture = useRef<SVGSVGElement>(null);
  const tags = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const pin = observer.current;
    if (!pin || !picture.current || !tags.current) return;
    const showLayers = keyedChildren<Layer>(
      picture.current,
      ({ id }) => id,
      ({ id }) => pathPart(id, palette),
    );
    // A new size or theme makes the parts anew, and those were up already.
    let fadesIn = false;
    const showLabels = keyedChildren<Label>(
      tags.current,
      ({ key }) => key,
      ({ key }) => labelPart(key, dial, palette, { by: up, fadesIn }),
    );
    let layers: Layer[] = [];
    const show = (frame: Frame | null, was: Frame | null): void => {
      if (!frame) return;
      const { plot, layout } = frame;
      if (plot !== was?.plot) {
        layers = layersOf(plot);
        pinAt(pin, pixelOf(plot.observer));
      }
      showLayers(layers.concat(leaderLayers(layout.labels, dial)));
      showLabels(inSteadyOrder(layout.labels));
    };
    show(frames.getState(), null);
    fadesIn = true;
    const unwatch = frames.subscribe(show);
    return () => {
      unwatch();
      showLayers([]);
      showLabels([]);
    };
  }, [frames, dial, palette, up]);

  const { sizePt } = dial;
  const edgePt = -sizePt / 2;
  return (
    <>
      <div ref={observer} style={PIVOT}>
        {hasCompass && <Facing dial={dial} />}
      </div>
      <svg
        ref={picture}
        role="none"
        width={sizePt}
        height={sizePt}
        viewBox={`${edgePt} ${edgePt} ${sizePt} ${sizePt}`}
        style={{ position: 'absolute', left: edgePt, top: edgePt }}
      />
      <div ref={tags} style={PIVOT} />
    </>
  );
}

import {
  type Dispatch,
  memo,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Turning } from '../../../shared/turning';
import type { Dial } from '../dial';
import type { DrawLoop } from '../drawLoop';
import { useBrowserEvents } from '../useBrowserEvents';
import { useScopeGesture } from '../useScopeGesture';
import { useUpAngle } from '../useUpAngle';
import { Bezel } from './Bezel';
import { Face } from './Face';
import { Pin } from './Pin';
import { PIVOT, squareAround } from './pivot';
import { Sweep } from './Sweep';

interface InstrumentProps {
  readonly dial: Dial;
  readonly loop: DrawLoop;
  readonly isHeadingUp: boolean;
  readonly hasCompass: boolean;
  readonly isSweeping: boolean;
  readonly onPick: (icao24: string) => void;
  readonly onZoom: Dispatch<SetStateAction<number>>;
}

export const Instrument = memo(function Instrument({
  dial,
  loop,
  isHeadingUp,
  hasCompass,
  isSweeping,
  onPick,
  onZoom,
}: InstrumentProps): ReactElement {
  const { sizePt, facePt } = dial;
  const up = useUpAngle(isHeadingUp, loop.turnTo);
  const gesture = useScopeGesture({
    lastFrame: loop.frames.getState,
    upDeg: up.getState,
    onPick,
    onZoom,
  });
  const view = useBrowserEvents(onZoom);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        ref={view}
        aria-hidden
        collapsable={false}
        testID="scope-dial"
        className="rounded-full bg-well"
        style={{ width: sizePt, height: sizePt, direction: 'ltr' }}
      >
        <View className="pointer-events-none absolute inset-0 overflow-hidden">
          <Pin at={{ x: sizePt / 2, y: sizePt / 2 }}>
            <View
              className="rounded-full bg-panel"
              style={squareAround(facePt)}
            />
            <Turning by={up} isReversed style={PIVOT} testID="scope-turning">
              <Bezel dial={dial} up={up} />
              <Face frames={loop.frames} {...{ dial, hasCompass, up }} />
            </Turning>
            {isSweeping && <Sweep radiusPt={facePt} />}
          </Pin>
        </View>
      </View>
    </GestureDetector>
  );
});

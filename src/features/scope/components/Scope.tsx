import { memo, type ReactElement, useEffect, useMemo, useState } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { clamp } from '../../../shared/clamp';
import { useCompassStatus } from '../../observer/useHeading';
import { usePreferences } from '../../settings/usePreferences';
import { dialOf, fitDial } from '../dial';
import { createDrawLoop } from '../drawLoop';
import type { SkyFeed } from '../types';
import { Instrument } from './Instrument';
import { Knobs } from './Knobs';
import { SpokenList } from './SpokenList';

interface ScopeProps {
  readonly sky: SkyFeed;
  readonly skyNowMs: () => number;
  readonly isIdle: boolean;
  /** False in the background, where nothing is drawn. */
  readonly isActive: boolean;
  readonly onPick: (icao24: string) => void;
}

export const Scope = memo(function Scope(props: ScopeProps): ReactElement {
  const { sky, skyNowMs, isIdle, isActive, onPick } = props;
  const centre = usePreferences((state) => state.scopeCentre);
  const units = usePreferences((state) => state.units);
  const wantsHeading =
    usePreferences((state) => state.orientation) === 'heading';
  const compass = useCompassStatus();
  const isMotionReduced = useReducedMotion();
  const { fontScale } = useWindowDimensions();
  const [box, setBox] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  const [loop] = useState(createDrawLoop);

  const hasNote = wantsHeading && compass.kind === 'unavailable';
  const { sizePt, frame } = fitDial(box, hasNote);
  const dial = useMemo(() => dialOf(sizePt, fontScale), [sizePt, fontScale]);
  const isMeasured = dial.plotPt > 0;

  useEffect(() => {
    if (!isActive || !isMeasured) return;
    const view = { dial, centre, units, zoom, isMotionReduced };
    return loop.run(sky, view, skyNowMs);
  }, [
    loop,
    skyNowMs,
    isActive,
    isMeasured,
    sky,
    dial,
    centre,
    units,
    zoom,
    isMotionReduced,
  ]);

  return (
    <View
      testID="scope"
      className="flex-1"
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
    >
      <SpokenList {...{ sky, units, onPick }} />
      {isMeasured && (
        <View className="absolute items-center" style={frame}>
          <Instrument
            dial={dial}
            loop={loop}
            isHeadingUp={wantsHeading && compass.kind === 'live'}
            hasCompass={compass.kind === 'live'}
            isSweeping={isIdle && isActive}
            onPick={onPick}
            onZoom={setZoom}
          />
          <Knobs
            scale={clamp(dial.markScale, 1, 1.3)}
            isFallback={hasNote}
            isZoomed={zoom !== 1}
            onZoom={setZoom}
          />
          {hasNote && (
            <View className="pointer-events-none absolute inset-x-[64px] bottom-0 items-center">
              <Text
                role="status"
                testID="scope-note"
                maxFontSizeMultiplier={1.3}
                className="overflow-hidden rounded-[7px] bg-page px-0.5 text-center font-plain text-[11px] text-pencil leading-[14px]"
              >
                {compass.why}
              </Text>
            </View>
          )}
        </View>
      )}
    </View>
  );
});

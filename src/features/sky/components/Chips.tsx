import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Pill } from '../../../shared/components/Pill';
import { closerThan } from '../../focus/closer';
import type { EmergencySighting } from '../../focus/types';
import { closerLine, unseenEmergencyLine } from '../../focus/wording';
import { identify } from '../../identity/identify';
import { ApproximateChip } from '../../observer/components/ApproximateChip';
import { usePreferences } from '../../settings/usePreferences';
import { MyViewChip } from '../../visibility/components/MyViewChip';
import type { SkyState } from '../types';
import { sendToSky } from '../useSky';
import { AlertChip } from './AlertChip';

interface ChipsProps {
  readonly sky: SkyState;
  readonly unseen: readonly EmergencySighting[];
  /** Otherwise all but emergencies share one row, which scrolls. */
  readonly canWrap: boolean;
}

const ROW_PT = 44;

/** The most urgent first. An empty row keeps its room if the screen has any. */
export function Chips({ sky, unseen, canWrap }: ChipsProps): ReactElement {
  const units = usePreferences((state) => state.units);
  const { fontScale } = useWindowDimensions();
  const closer = closerThan(sky.focused, sky.inView);
  const heard = closer && identify(closer.track.aircraft);
  const row = (
    <View
      className={`flex-row items-center gap-x-2 ${canWrap ? 'min-h-[44px] flex-wrap' : 'px-4'}`}
    >
      <AlertChip />
      {closer && heard && (
        <Pill
          glyph="sound"
          label={closerLine(heard.type?.shortName ?? heard.title, closer)}
          onPress={() => sendToSky({ kind: 'pick', icao24: closer.icao24 })}
          testID="chip-closer"
        />
      )}
      <MyViewChip />
      <ApproximateChip />
    </View>
  );
  return (
    <>
      <View className="flex-row flex-wrap gap-x-2">
        {unseen.map(({ sighting }) => (
          <Pill
            key={sighting.icao24}
            look="amber"
            glyph="alert"
            label={unseenEmergencyLine(
              identify(sighting.track.aircraft).title,
              sighting,
              units,
            )}
            onPress={() => sendToSky({ kind: 'pick', icao24: sighting.icao24 })}
            testID="chip-emergency"
          />
        ))}
      </View>
      {canWrap ? (
        row
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className={`-mx-4 shrink-0 ${unseen.length > 0 ? 'grow-0' : 'grow-[1000]'}`}
          style={{ maxHeight: ROW_PT * Math.max(1, fontScale * 0.7) }}
        >
          {row}
        </ScrollView>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useDemoChoice } from '../../../shared/api/backend';
import { Pill } from '../../../shared/components/Pill';
import { closerThan } from '../../focus/closer';
import type { EmergencySighting } from '../../focus/types';
import { closerLine, unseenEmergencyLine } from '../../focus/wording';
import { identify } from '../../identity/identify';
import { ApproximateChip } from '../../observer/components/ApproximateChip';
import { usePreferences } from '../../settings/usePreferences';
import { MyViewChip } from '../../visibility/components/MyViewChip';
import { AlertChip } from '../pro/AlertChip';
import type { SkyState } from '../types';
import { sendToSky } from '../useSky';
import { SKY } from '../wording';

interface ChipsProps {
  readonly sky: SkyState;
  readonly unseen: readonly EmergencySighting[];
  /** Otherwise they share one row, which scrolls. */
  readonly canWrap: boolean;
}

/** The most urgent first. The row keeps its room when it is empty. */
export function Chips({ sky, unseen, canWrap }: ChipsProps): ReactElement {
  const units = usePreferences((state) => state.units);
  const isDemoChosen = useDemoChoice((demo) => demo.isChosen);
  const closer = closerThan(sky.focused, sky.inView);
  const heard = closer && identify(closer.track.aircraft);
  const row = (
    <View
      className={`min-h-[44px] flex-row gap-x-2 ${canWrap ? 'flex-wrap' : 'px-4'}`}
    >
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
      {isDemoChosen && (
        <Pill
          glyph="close"
          label={SKY.leaveDemo}
          onPress={() => useDemoChoice.setState({ isChosen: false })}
        />
      )}
    </View>
  );
  if (canWrap) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
    >
      {row}
    </ScrollView>
  );
}

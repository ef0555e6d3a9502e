import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Pill } from '../../../shared/components/Pill';
import { closerThan } from '../../focus/closer';
import { closerLine, unseenEmergencyLine } from '../../focus/wording';
import { identify } from '../../identity/identify';
import { usePreferences } from '../../settings/usePreferences';
import type { Sighting } from '../../visibility/types';
import { sendToSky, useSky } from '../useSky';

export function EmergencyChip({
  sighting,
}: {
  readonly sighting: Sighting;
}): ReactElement {
  const units = usePreferences((state) => state.units);
  const { title } = identify(sighting.track.aircraft);
  return (
    <Pill
      look="amber"
      glyph="alert"
      label={unseenEmergencyLine(title, sighting, units)}
      onPress={() => sendToSky({ kind: 'pick', icao24: sighting.icao24 })}
      testID="chip-emergency"
    />
  );
}

export function CloserChip(): ReactElement | null {
  const chip = useSky(
    useShallow(({ focused, inView }) => {
      const closer = closerThan(focused, inView);
      if (!closer) return null;
      const { type, title } = identify(closer.track.aircraft);
      return {
        icao24: closer.icao24,
        label: closerLine(type?.shortName ?? title, closer),
      };
    }),
  );
  return (
    chip && (
      <Pill
        glyph="sound"
        label={chip.label}
        onPress={() => sendToSky({ kind: 'pick', icao24: chip.icao24 })}
        testID="chip-closer"
      />
    )
  );
}

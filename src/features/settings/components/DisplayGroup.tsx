import type { ReactElement, ReactNode } from 'react';
import { Group } from '../../../shared/components/Group';
import { Segments } from '../../../shared/components/Segments';
import { Words } from '../../../shared/components/Words';
import { usePreferences } from '../usePreferences';
import { SETTINGS_WORDING as WORDING } from '../wording';

interface DisplayGroupProps {
  readonly orientationNote: ReactNode;
}

export function DisplayGroup({
  orientationNote,
}: DisplayGroupProps): ReactElement {
  const { orientation, units } = usePreferences();
  return (
    <Group heading={WORDING.display}>
      <Words size="strong">{WORDING.orientation}</Words>
      <Segments
        label={WORDING.orientation}
        options={WORDING.orientations}
        value={orientation}
        onChange={(chosen) => usePreferences.setState({ orientation: chosen })}
      />
      {orientationNote}
      <Words size="strong">{WORDING.units}</Words>
      <Segments
        label={WORDING.units}
        options={WORDING.unitSets}
        value={units}
        onChange={(chosen) => usePreferences.setState({ units: chosen })}
      />
    </Group>
  );
}

import type { ReactElement } from 'react';
import { Group } from '../../../shared/components/Group';
import { Segments } from '../../../shared/components/Segments';
import { Words } from '../../../shared/components/Words';
import { usePreferences } from '../usePreferences';
import { SETTINGS_WORDING as WORDING } from '../wording';

export function DisplayGroup(): ReactElement {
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

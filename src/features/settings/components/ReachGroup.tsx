import type { ReactElement } from 'react';
import { Group } from '../../../shared/components/Group';
import { Segments } from '../../../shared/components/Segments';
import { usePreferences } from '../usePreferences';
import { REACH_NAMES, SETTINGS_WORDING as WORDING } from '../wording';

export function ReachGroup(): ReactElement {
  const { reach } = usePreferences();
  return (
    <Group heading={WORDING.reach}>
      <Segments
        label={WORDING.reach}
        options={REACH_NAMES}
        value={reach}
        onChange={(chosen) => usePreferences.setState({ reach: chosen })}
      />
    </Group>
  );
}

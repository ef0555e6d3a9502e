import type { ReactElement } from 'react';
import { Group } from '../../../shared/components/Group';
import { Segments } from '../../../shared/components/Segments';
import { Words } from '../../../shared/components/Words';
import { usePreferences } from '../../settings/usePreferences';
import { REACH_NAMES, SETTINGS_WORDING } from '../../settings/wording';
import { REACHES } from '../../visibility/reach';
import { limitsLine } from './wording';

export function ReachGroup(): ReactElement {
  const { reach, units } = usePreferences();
  return (
    <Group heading={SETTINGS_WORDING.reach}>
      <Segments
        label={SETTINGS_WORDING.reach}
        options={REACH_NAMES}
        value={reach}
        onChange={(chosen) => usePreferences.setState({ reach: chosen })}
      />
      <Words size="note" hue="pencil">
        {limitsLine(REACHES[reach], units)}
      </Words>
    </Group>
  );
}

import type { ReactElement } from 'react';
import type { Aircraft } from '../../../shared/api/aircraft';
import { FitWords } from '../../../shared/components/FitWords';
import { Panel } from '../../../shared/components/Panel';
import { Segments } from '../../../shared/components/Segments';
import { justPassedLine } from '../../focus/wording';
import { identify } from '../../identity/identify';
import { usePreferences } from '../../settings/usePreferences';
import { REACH_NAMES, SETTINGS_WORDING } from '../../settings/wording';
import { REACHES } from '../../visibility/reach';
import type { Density } from '../layout';
import { limitsLine } from '../pro/wording';
import { SIZES } from './density';

interface IdlePanelProps {
  readonly justPassed: Aircraft | null;
  readonly density: Density;
}

/** Takes the readout's place while nothing has the focus. */
export function IdlePanel({
  justPassed,
  density,
}: IdlePanelProps): ReactElement {
  const { reach, units } = usePreferences();
  const passed = justPassed && identify(justPassed);
  const { readout, cuePt } = SIZES[density];
  return (
    <Panel box={`grow justify-evenly ${readout}`}>
      <FitWords
        size={passed ? 'strong' : 'note'}
        hue={passed ? 'print' : 'pencil'}
        maxPt={passed ? cuePt : Math.max(13, cuePt * 0.8)}
      >
        {passed
          ? justPassedLine(passed.title, passed.type?.name ?? null)
          : limitsLine(REACHES[reach], units)}
      </FitWords>
      <Segments
        label={SETTINGS_WORDING.reach}
        options={REACH_NAMES}
        value={reach}
        onChange={(chosen) => usePreferences.setState({ reach: chosen })}
      />
    </Panel>
  );
}

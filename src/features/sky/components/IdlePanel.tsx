import type { ReactElement } from 'react';
import { FitWords } from '../../../shared/components/FitWords';
import { Panel } from '../../../shared/components/Panel';
import { justPassedLine } from '../../focus/wording';
import { identify } from '../../identity/identify';
import { usePreferences } from '../../settings/usePreferences';
import { ReachSegments } from '../../visibility/components/ReachSegments';
import { REACHES } from '../../visibility/reach';
import { limitsLine } from '../../visibility/wording';
import type { Density } from '../layout';
import { lastPassed } from '../outlook';
import { useSky } from '../useSky';
import { SIZES } from './density';

interface IdlePanelProps {
  readonly density: Density;
}

/** Takes the readout's place while nothing has the focus. */
export function IdlePanel({ density }: IdlePanelProps): ReactElement {
  const { reach, units } = usePreferences();
  const justPassed = useSky(lastPassed);
  const passed = justPassed && identify(justPassed);
  const { readout, cuePt, detailPt } = SIZES[density];
  return (
    <Panel box={`grow justify-evenly ${readout}`}>
      <FitWords
        size={passed ? 'strong' : 'note'}
        hue={passed ? 'print' : 'pencil'}
        maxPt={passed ? cuePt : detailPt}
      >
        {passed
          ? justPassedLine(passed.title, passed.type?.name ?? null)
          : limitsLine(REACHES[reach], units)}
      </FitWords>
      <ReachSegments />
    </Panel>
  );
}

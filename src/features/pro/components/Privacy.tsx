import type { ReactElement } from 'react';
import { Group } from '../../../shared/components/Group';
import { Sheet } from '../../../shared/components/Sheet';
import { Words } from '../../../shared/components/Words';
import { PRIVACY_POINTS, PRO_WORDING } from '../wording';

export function Privacy(): ReactElement {
  return (
    <Sheet title={PRO_WORDING.privacy}>
      {Object.entries(PRIVACY_POINTS).map(([heading, text]) => (
        <Group key={heading} heading={heading}>
          <Words>{text}</Words>
        </Group>
      ))}
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { DisplayGroup } from '../src/features/settings/components/DisplayGroup';
import { ReachGroup } from '../src/features/settings/components/ReachGroup';
import { SETTINGS_WORDING } from '../src/features/settings/wording';
import { Sheet } from '../src/shared/components/Sheet';
import { StorageNotice } from '../src/shared/storage/StorageNotice';

export default function SettingsRoute(): ReactElement {
  return (
    <Sheet title={SETTINGS_WORDING.title}>
      <StorageNotice />
      <ReachGroup />
      <DisplayGroup />
    </Sheet>
  );
}

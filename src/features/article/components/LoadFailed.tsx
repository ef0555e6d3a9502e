import type { ReactElement } from 'react';
import { Panel } from '../../../shared/components/Panel';
import { Pill } from '../../../shared/components/Pill';
import { Words } from '../../../shared/components/Words';
import { ARTICLE_WORDS } from '../wording';

interface LoadFailedProps {
  readonly onRetry: () => void;
}

export function LoadFailed({ onRetry }: LoadFailedProps): ReactElement {
  return (
    <Panel className="gap-4">
      <Words role="alert">{ARTICLE_WORDS.failed}</Words>
      <Pill
        label={ARTICLE_WORDS.retry}
        look="lead"
        size="large"
        onPress={onRetry}
      />
    </Panel>
  );
}

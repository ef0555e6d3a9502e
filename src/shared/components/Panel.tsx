import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const LOOKS = { plain: 'bg-panel', hero: 'bg-hero' };

interface PanelProps extends Readonly<ViewProps> {
  readonly look?: keyof typeof LOOKS;
  /** Classes in place of the usual padding. */
  readonly box?: string;
}

export function Panel({
  look = 'plain',
  box = 'px-5 py-4',
  className = '',
  ...view
}: PanelProps): ReactElement {
  return (
    <View
      {...view}
      className={`rounded-panel ${box} ${LOOKS[look]} ${className}`}
    />
  );
}

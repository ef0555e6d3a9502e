import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const LOOKS = { plain: 'bg-panel', hero: 'bg-hero' };

interface PanelProps extends Readonly<ViewProps> {
  readonly look?: keyof typeof LOOKS;
}

export function Panel({
  look = 'plain',
  className = '',
  ...view
}: PanelProps): ReactElement {
  return (
    <View
      {...view}
      className={`rounded-panel px-5 py-4 ${LOOKS[look]} ${className}`}
    />
  );
}

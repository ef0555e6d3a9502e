import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Panel } from './Panel';
import { Words } from './Words';

interface GroupProps {
  readonly heading: string;
  readonly children: ReactNode;
}

export function Group({ heading, children }: GroupProps): ReactElement {
  return (
    <View className="gap-2">
      <Words role="heading" size="eyebrow" hue="pencil" className="px-5">
        {heading}
      </Words>
      <Panel className="gap-3">{children}</Panel>
    </View>
  );
}

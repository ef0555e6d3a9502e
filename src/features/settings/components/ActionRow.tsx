import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Words } from '../../../shared/components/Words';

interface ActionRowProps {
  readonly title: string;
  readonly subtitle: string;
  /** The button at the row's end. */
  readonly children: ReactNode;
}

export function ActionRow({
  title,
  subtitle,
  children,
}: ActionRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Words size="strong">{title}</Words>
        <Words size="note" hue="pencil">
          {subtitle}
        </Words>
      </View>
      <View className="max-w-[50%]">{children}</View>
    </View>
  );
}

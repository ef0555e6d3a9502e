import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Panel } from '../../../shared/components/Panel';
import { Words } from '../../../shared/components/Words';
import type { Density } from '../layout';
import { SIZES } from './density';

interface EmptyCardProps {
  readonly eyebrow: string;
  readonly title: string;
  readonly line?: string;
  readonly density: Density;
  readonly testID: string;
  /** What the user can do about it, or where to look. */
  readonly children?: ReactNode;
}

/** Breaks "Waiting for the next arrival" after "the" on every screen. */
const TITLE_WIDTH_EM = 9;

/** The hero card when no aircraft has the focus. */
export function EmptyCard({
  eyebrow,
  title,
  line,
  density,
  testID,
  children,
}: EmptyCardProps): ReactElement {
  const { card, emptyTitlePt: fontSize } = SIZES[density];
  const { fontScale } = useWindowDimensions();
  return (
    <Panel look="hero" box={`grow justify-between ${card}`} testID={testID}>
      <View className="gap-1 pt-1">
        <Words size="eyebrow" hue="hero-pencil">
          {eyebrow}
        </Words>
        <Words
          role="heading"
          size="title"
          hue="hero-print"
          maxFontSizeMultiplier={1.4}
          style={{
            fontSize,
            lineHeight: Math.round(fontSize * 1.12),
            maxWidth: fontSize * TITLE_WIDTH_EM * fontScale,
          }}
        >
          {title}
        </Words>
      </View>
      <View className="gap-0.5">
        {line && (
          <Words
            size={density === 'grand' ? 'heading' : 'body'}
            hue="hero-print"
          >
            {line}
          </Words>
        )}
        {children && <View className="flex-row">{children}</View>}
      </View>
    </Panel>
  );
}

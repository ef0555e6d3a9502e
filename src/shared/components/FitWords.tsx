import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Words, type WordsProps } from './Words';

interface FitWordsProps extends Pick<WordsProps, 'size' | 'hue'> {
  readonly children: string;
  readonly maxPt: number;
  /** Set after the words, and given this much room. */
  readonly trailer?: { readonly view: ReactElement; readonly widthPt: number };
}

const SMALLEST_PT = 13;
const MAX_FONT_SCALE = 1.6;

/** Inter's widths, a little generous. The web cannot shrink text to fit. */
function widthEm(text: string, isBlack: boolean): number {
  const wide = text.match(/[A-Z\dmw]/g)?.length ?? 0;
  const narrow = text.match(/[ .,'’()filjrt]/g)?.length ?? 0;
  const em = wide * 0.7 + narrow * 0.33 + (text.length - wide - narrow) * 0.59;
  return isBlack ? em * 1.06 : em;
}

/** One line of constant height that shrinks to its width, then wraps. */
export function FitWords({
  children,
  maxPt,
  trailer,
  size,
  hue,
}: FitWordsProps): ReactElement {
  const [widthPt, setWidthPt] = useState(Infinity);
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const roomPt = widthPt - (trailer?.widthPt ?? 0);
  const fitPt = roomPt / widthEm(children, size === 'title');
  const fontSize = Math.max(SMALLEST_PT, Math.min(maxPt * scale, fitPt));
  return (
    <View
      className="flex-row items-center"
      style={{ minHeight: Math.round(maxPt * scale * 1.2) }}
      onLayout={(event) => setWidthPt(event.nativeEvent.layout.width)}
    >
      <Words
        size={size}
        hue={hue}
        allowFontScaling={false}
        className="shrink"
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.2) }}
      >
        {children}
      </Words>
      {trailer?.view}
    </View>
  );
}

import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { Platform, View } from 'react-native';
import { Glyph } from '../../../shared/components/Glyph';
import { Press } from '../../../shared/components/Press';
import { Words } from '../../../shared/components/Words';
import { ARTICLE_WORDS } from '../wording';

/** Wikimedia refuses a library's default User-Agent. A browser sends its own. */
const HEADERS =
  Platform.OS === 'web'
    ? undefined
    : { 'User-Agent': `OverheadTracker/${Constants.expoConfig?.version}` };

interface PictureProps {
  readonly url: string;
  readonly title: string;
  readonly onCreditPress: () => void;
}

export function Picture({
  url,
  title,
  onCreditPress,
}: PictureProps): ReactElement | null {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return null;
  return (
    <View className="-mb-3">
      <View className="overflow-hidden rounded-panel bg-well">
        <Image
          testID="article-picture"
          source={{ uri: url, headers: HEADERS }}
          accessibilityLabel={title}
          style={{ height: 240 }}
          onError={() => setHasFailed(true)}
        />
      </View>
      <Press role="link" className="self-start px-5" onPress={onCreditPress}>
        <View className="flex-row items-center gap-1">
          <Words size="note" hue="pencil" className="shrink">
            {ARTICLE_WORDS.imageCredit}
          </Words>
          <Glyph name="link" hue="pencil" sizePt={14} />
        </View>
      </Press>
    </View>
  );
}

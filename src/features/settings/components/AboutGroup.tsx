import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Glyph } from '../../../shared/components/Glyph';
import { Group } from '../../../shared/components/Group';
import { Pill } from '../../../shared/components/Pill';
import { Press } from '../../../shared/components/Press';
import { Words } from '../../../shared/components/Words';
import { DATA_CREDITS } from '../../../shared/data/credits';
import { SETTINGS_WORDING as WORDING } from '../wording';

export function AboutGroup(): ReactElement {
  return (
    <Group heading={WORDING.about}>
      <Words>{WORDING.disclosure}</Words>
      <Words size="strong">{WORDING.notForNavigation}</Words>
      <View className="gap-2 border-hairline border-t pt-3">
        {DATA_CREDITS.map(({ name, provides, licence, link }) => (
          <Press key={name} role="link" onPress={() => openURL(link)}>
            <View className="flex-row items-center gap-3">
              <View className="flex-1">
                <Words size="control">{name}</Words>
                <Words size="note" hue="pencil">
                  {`${provides} · ${licence}`}
                </Words>
              </View>
              <Glyph name="link" hue="pencil" sizePt={16} />
            </View>
          </Press>
        ))}
      </View>
      <Pill
        label={WORDING.privacy}
        onPress={() => router.navigate('/privacy')}
      />
    </Group>
  );
}

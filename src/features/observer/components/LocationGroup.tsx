import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Group } from '../../../shared/components/Group';
import { Pill } from '../../../shared/components/Pill';
import { Words } from '../../../shared/components/Words';
import { usePreferences } from '../../settings/usePreferences';
import { remedyFor } from '../remedy';
import { requestGps, useObserver } from '../useObserver';
import { PLACE, showElevation, showPlace } from '../wording';

export function LocationGroup(): ReactElement {
  const { observer, gps } = useObserver();
  const units = usePreferences((stored) => stored.units);
  const isManual = observer?.source === 'manual';
  const remedy = gps === 'fix' || gps === 'checking' ? null : remedyFor(gps);
  return (
    <Group heading={PLACE.heading}>
      <View testID="location-summary">
        <Words size="heading">
          {observer ? showPlace(observer) : PLACE.none}
        </Words>
        {observer && (
          <>
            <Words size="note" hue="pencil" testID="location-source">
              {PLACE.sources[observer.source]}
            </Words>
            <Words size="note" hue="pencil">
              {showElevation(observer, units)}
            </Words>
          </>
        )}
      </View>
      {observer?.isApproximate && (
        <Words size="note">{PLACE.approximateWhy}</Words>
      )}
      {remedy && (
        <View aria-live="polite">
          <Words size="control">{remedy.title}</Words>
          <Words size="note">{remedy.text}</Words>
        </View>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        <Pill
          label={isManual ? PLACE.change : PLACE.enter}
          onPress={() => router.navigate('/location')}
          testID="location-change"
        />
        {(remedy || isManual) && (
          <Pill
            label={remedy?.label ?? PLACE.useGps}
            glyph="location"
            onPress={remedy?.run ?? requestGps}
            testID="location-use-gps"
          />
        )}
      </View>
    </Group>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Glyph } from '../../../shared/components/Glyph';
import { Press } from '../../../shared/components/Press';
import { Words } from '../../../shared/components/Words';
import { bannerEmergency } from '../../focus/emergency';
import { emergencyLine } from '../../focus/wording';
import { identify } from '../../identity/identify';
import { sendToSky, useSky } from '../useSky';
import { ageLine, holdingLine, SKY } from '../wording';

export function EmergencyBanner(): ReactElement | null {
  const { inView, focused } = useSky();
  const found = bannerEmergency(inView, focused);
  if (!found) return null;
  const { icao24, track } = found.sighting;
  return (
    <View
      role="alert"
      aria-live="assertive"
      className="bg-amber"
      testID="banner-emergency"
    >
      <Press onPress={() => sendToSky({ kind: 'pick', icao24 })}>
        <View className="flex-row items-center justify-center gap-3 px-4">
          <Glyph name="alert" hue="on-amber" sizePt={24} />
          <View className="shrink">
            <Words size="eyebrow" hue="on-amber">
              {`${SKY.emergency} · ${identify(track.aircraft).title}`}
            </Words>
            <Words size="control" hue="on-amber">
              {emergencyLine(found.emergency)}
            </Words>
          </View>
          {focused?.icao24 !== icao24 && <Glyph name="next" hue="on-amber" />}
        </View>
      </Press>
    </View>
  );
}

export function OfflineBanner(): ReactElement | null {
  const health = useSky((sky) => sky.health);
  if (health.kind !== 'holding') return null;
  return (
    <View
      className="flex-row flex-wrap items-center justify-center gap-x-2 bg-well px-4 py-1"
      testID="banner-offline"
    >
      <Glyph name="offline" sizePt={16} />
      <Words role="alert" aria-live="polite" size="fine" className="shrink">
        {holdingLine(health.fault)}
      </Words>
      {health.isGrey && (
        <Words size="fine" hue="pencil" isTabular>
          {ageLine(health.ageS)}
        </Words>
      )}
    </View>
  );
}

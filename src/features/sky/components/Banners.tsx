import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Glyph } from '../../../shared/components/Glyph';
import { Press } from '../../../shared/components/Press';
import { useAnnouncement } from '../../../shared/components/useAnnouncement';
import { Words } from '../../../shared/components/Words';
import { bannerEmergency, emergenciesAmong } from '../../focus/emergency';
import { emergencyLine } from '../../focus/wording';
import { identify } from '../../identity/identify';
import { sendToSky, useSky } from '../useSky';
import { ageLine, holdingLine, SKY } from '../wording';

export function EmergencyBanner(): ReactElement | null {
  const sighting = useSky(
    ({ inView, focused }) => bannerEmergency(inView, focused)?.sighting,
  );
  const [found] = emergenciesAmong(sighting ? [sighting] : []);
  const focusIcao24 = useSky(({ focused }) => focused?.icao24);
  const who =
    found &&
    `${SKY.emergency} · ${identify(found.sighting.track.aircraft).title}`;
  const what = found && emergencyLine(found.emergency);
  useAnnouncement(who && `${who}. ${what}`);
  if (!found) return null;
  const { icao24 } = found.sighting;
  return (
    <View role="alert" className="bg-amber" testID="banner-emergency">
      <Press onPress={() => sendToSky({ kind: 'pick', icao24 })}>
        <View className="flex-row items-center justify-center gap-3 px-4">
          <Glyph name="alert" hue="on-amber" sizePt={24} />
          <View className="shrink">
            <Words size="eyebrow" hue="on-amber">
              {who}
            </Words>
            <Words size="control" hue="on-amber">
              {what}
            </Words>
          </View>
          {focusIcao24 !== icao24 && <Glyph name="next" hue="on-amber" />}
        </View>
      </Press>
    </View>
  );
}

export function OfflineBanner(): ReactElement | null {
  const health = useSky((sky) => sky.health);
  useAnnouncement(health.kind === 'holding' ? holdingLine(health.fault) : null);
  if (health.kind !== 'holding') return null;
  return (
    <View
      className="flex-row flex-wrap items-center justify-center gap-x-2 bg-well px-4 py-1"
      testID="banner-offline"
    >
      <Glyph name="offline" sizePt={16} />
      <Words role="alert" size="fine" className="shrink">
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

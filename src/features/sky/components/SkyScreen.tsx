import { usePathname } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StorageNotice } from '../../../shared/storage/StorageNotice';
import { unseenEmergencies } from '../../focus/emergency';
import { Scope } from '../../scope/components/Scope';
import { layoutFor } from '../layout';
import { idleOf } from '../outlook';
import { useInboundMarks } from '../pro/raiseAlerts';
import { useArrowKeys } from '../useArrowKeys';
import { useArticleGivesWay } from '../useArticleGivesWay';
import { sendToSky, skyNowMs, useSky } from '../useSky';
import { useSkyService } from '../useSkyService';
import { Arrangement } from './Arrangement';
import { EmergencyBanner, OfflineBanner } from './Banners';
import { Chips } from './Chips';
import { HeroCard } from './HeroCard';
import { IdlePanel } from './IdlePanel';
import { Readout } from './Readout';

function pick(icao24: string): void {
  sendToSky({ kind: 'pick', icao24 });
}

/** Sees every touch on its way down, and claims none. */
function noteTouch(): boolean {
  sendToSky({ kind: 'touch' });
  return false;
}

export function SkyScreen(): ReactElement | null {
  const isCovered = usePathname() !== '/';
  const isActive = useSkyService(isCovered);
  useArrowKeys(!isCovered);
  useArticleGivesWay();
  const sky = useSky();
  const { viewpoint, inView, focused, health, sightings } = sky;
  const idle = useMemo(() => idleOf(sky), [sky]);
  const unseen = useMemo(() => unseenEmergencies(sightings), [sightings]);
  const inbound = useInboundMarks();
  const marks = useMemo(
    () => [...new Set([...unseen.map(({ sighting }) => sighting), ...inbound])],
    [unseen, inbound],
  );
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const layout = layoutFor(width - left - right, height - top - bottom);
  // On a phone a sheet hides all of Sky; on a tablet it floats over it.
  const isHidden = isCovered && layout.kind === 'column';
  const edgePt = layout.density === 'regular' ? 8 : 0;
  if (!viewpoint) return null;

  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top }}
      onStartShouldSetResponderCapture={noteTouch}
    >
      <EmergencyBanner />
      <OfflineBanner />
      <StorageNotice />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{
          flexGrow: 1,
          paddingRight: right,
          paddingTop: top > 0 ? 0 : edgePt,
          paddingBottom: Math.max(bottom, edgePt),
          paddingLeft: left,
        }}
        testID="sky"
      >
        <Arrangement
          layout={layout}
          canSwipe={inView.length > 1}
          card={<HeroCard sky={sky} idle={idle} density={layout.density} />}
          scope={
            <Scope
              viewpoint={viewpoint}
              inView={inView}
              focused={focused}
              marks={marks}
              skyNowMs={skyNowMs}
              isGrey={
                health.kind === 'holding'
                  ? health.isGrey
                  : health.kind !== 'live'
              }
              isIdle={idle !== null}
              isActive={isActive && !isHidden}
              onPick={pick}
            />
          }
          readout={
            focused ? (
              <Readout sighting={focused} layout={layout} />
            ) : (
              <IdlePanel
                justPassed={idle?.justPassed ?? null}
                density={layout.density}
              />
            )
          }
          chips={
            <Chips
              sky={sky}
              unseen={unseen}
              canWrap={layout.kind === 'beside' && layout.density !== 'compact'}
            />
          }
        />
      </ScrollView>
    </View>
  );
}

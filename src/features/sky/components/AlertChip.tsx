import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '../../../shared/components/Pill';
import { useAnnouncement } from '../../../shared/components/useAnnouncement';
import { Words } from '../../../shared/components/Words';
import { ALERT_WORDING, alertDetail, alertLine } from '../../alerts/wording';
import { openPaywall } from '../../pro/usePaywall';
import { useAlerts } from '../pro/raiseAlerts';

const LINE = {
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.3,
  hue: 'on-tag',
} as const;

export function AlertChip(): ReactElement | null {
  const alert = useAlerts(({ alerts }) => alerts[0]);
  const isLocked = useAlerts((state) => state.isLocked);
  useAnnouncement(alert && alertLine(alert));
  if (!alert) {
    if (!isLocked) return null;
    return (
      <Pill
        label={ALERT_WORDING.locked}
        glyph="lock"
        onPress={openPaywall}
        testID="alert-locked"
      />
    );
  }
  return (
    <View
      className="shrink flex-row self-center py-0.5 items-center gap-2.5 rounded-full bg-military pr-5 pl-4"
      testID="alert-chip"
    >
      <View className="h-3.5 w-3.5 rounded-full border-2 border-on-tag" />
      <View className="shrink">
        <Words {...LINE} role="alert" size="control" style={{ lineHeight: 18 }}>
          {alertLine(alert)}
        </Words>
        <Words {...LINE} size="note" style={{ fontSize: 12, lineHeight: 15 }}>
          {alertDetail(alert)}
        </Words>
      </View>
    </View>
  );
}

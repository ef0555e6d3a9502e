import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { ApproximateChip } from '../../observer/components/ApproximateChip';
import { MyViewChip } from '../../visibility/components/MyViewChip';
import { useUnseenEmergencies } from '../useUnseenEmergencies';
import { AlertChip } from './AlertChip';
import { CloserChip, EmergencyChip } from './PickChips';

interface ChipsProps {
  /** Otherwise all but emergencies share one row, which scrolls. */
  readonly canWrap: boolean;
}

const ROW_PT = 44;

/** The most urgent first. An empty row keeps its room if the screen has any. */
export function Chips({ canWrap }: ChipsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const unseen = useUnseenEmergencies();
  const row = (
    <View
      className={`flex-row items-center gap-x-2 ${canWrap ? 'min-h-[44px] flex-wrap' : 'px-4'}`}
    >
      <AlertChip />
      <CloserChip />
      <MyViewChip />
      <ApproximateChip />
    </View>
  );
  return (
    <>
      <View className="flex-row flex-wrap gap-x-2">
        {unseen.map((sighting) => (
          <EmergencyChip key={sighting.icao24} sighting={sighting} />
        ))}
      </View>
      {canWrap ? (
        row
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className={`-mx-4 shrink-0 ${unseen.length > 0 ? 'grow-0' : 'grow-[1000]'}`}
          style={{ maxHeight: ROW_PT * Math.max(1, fontScale * 0.7) }}
        >
          {row}
        </ScrollView>
      )}
    </>
  );
}

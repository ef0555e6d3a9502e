import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Panel } from '../../../shared/components/Panel';
import { Pill } from '../../../shared/components/Pill';
import { closeSheet } from '../../../shared/components/Sheet';
import { Words } from '../../../shared/components/Words';
import { RESET_WORDING as WORDING } from '../wording';
import { ActionRow } from './ActionRow';

interface ResetGroupProps {
  readonly onReset: () => void;
}

export function ResetGroup({ onReset }: ResetGroupProps): ReactElement {
  const [isAsking, setAsking] = useState(false);
  if (!isAsking) {
    return (
      <Panel>
        <ActionRow title={WORDING.title} subtitle={WORDING.subtitle}>
          <Pill label={WORDING.ask} onPress={() => setAsking(true)} />
        </ActionRow>
      </Panel>
    );
  }
  return (
    <Panel>
      <Words role="alert" size="strong" hue="fault">
        {WORDING.question}
      </Words>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Pill
          label={WORDING.confirm}
          look="lead"
          onPress={() => {
            onReset();
            closeSheet();
          }}
        />
        <Pill label={WORDING.cancel} onPress={() => setAsking(false)} />
      </View>
    </Panel>
  );
}

import type { ReactElement } from 'react';
import { useEntitlement } from '../../pro/useEntitlement';
import { useFreebies } from '../../pro/useFreebies';
import { PRO_FEATURES } from '../../pro/wording';
import { SwitchRow } from '../../settings/components/SwitchRow';
import { usePreferences } from '../../settings/usePreferences';
import { ALERT_WORDING } from '../wording';

/** Works without Pro too, so that the locked chips can be switched off. */
export function AlertsRow(): ReactElement {
  const { pro } = useEntitlement();
  const { freeAlertUsed } = useFreebies();
  const { notableAlerts } = usePreferences();
  const { title, subtitle } = PRO_FEATURES.alerts;
  const preview = ALERT_WORDING[freeAlertUsed ? 'freeIsUsed' : 'firstIsFree'];
  return (
    <SwitchRow
      title={title}
      subtitle={pro ? subtitle : preview}
      isOn={notableAlerts}
      isLocked={!pro && freeAlertUsed}
      onChange={(isOn) => usePreferences.setState({ notableAlerts: isOn })}
    />
  );
}

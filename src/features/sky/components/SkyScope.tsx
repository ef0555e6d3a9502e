import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { Scope } from '../../scope/components/Scope';
import { useInboundMarks } from '../pro/raiseAlerts';
import { sendToSky, skyNowMs, useSky } from '../useSky';
import { useUnseenEmergencies } from '../useUnseenEmergencies';

interface SkyScopeProps {
  readonly isActive: boolean;
}

function pick(icao24: string): void {
  sendToSky({ kind: 'pick', icao24 });
}

/** Deferred, so that the card answers a tap first. */
export function SkyScope({ isActive }: SkyScopeProps): ReactElement | null {
  const { viewpoint, inView, focused, health } = useDeferredValue(useSky());
  const inbound = useInboundMarks();
  const unseen = useUnseenEmergencies();
  const marks = useMemo(
    () => [...new Set([...unseen, ...inbound])],
    [unseen, inbound],
  );
  if (!viewpoint) return null;
  const isLive = health.kind === 'live';
  return (
    <Scope
      {...{ viewpoint, inView, focused, marks, skyNowMs, isActive }}
      isGrey={health.kind === 'holding' ? health.isGrey : !isLive}
      isIdle={isLive && !focused}
      onPick={pick}
    />
  );
}

import { type ReactElement, useEffect } from 'react';
import { Scope } from '../../scope/components/Scope';
import { feedScope, scopeFeed } from '../scopeFeed';
import { sendToSky, skyNowMs, useSky } from '../useSky';

interface SkyScopeProps {
  readonly isActive: boolean;
}

function pick(icao24: string): void {
  sendToSky({ kind: 'pick', icao24 });
}

export function SkyScope({ isActive }: SkyScopeProps): ReactElement {
  const isIdle = useSky((sky) => sky.health.kind === 'live' && !sky.focused);
  useEffect(feedScope, []);
  return (
    <Scope {...{ skyNowMs, isIdle, isActive }} sky={scopeFeed} onPick={pick} />
  );
}

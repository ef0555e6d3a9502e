import { create } from 'zustand';
import { clock } from '../../device/clock';
import { EMPTY_SKY, stepSky } from './step';
import type { SkyEvent, SkyState } from './types';

export const useSky = create<SkyState>(() => EMPTY_SKY);

export function sendToSky(event: SkyEvent): void {
  useSky.setState((sky) => stepSky(sky, event, clock.nowMs()), true);
}

/** Sky time between two ticks. */
export function skyNowMs(): number {
  return clock.nowMs() + useSky.getState().traffic.clockOffsetMs;
}

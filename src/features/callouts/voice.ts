import { create } from 'zustand';
import { clock } from '../../device/clock';
import { speaker } from '../../device/speaker';
import { usePreferences } from '../settings/usePreferences';
import type { VoiceTimes } from './schedule';

/** About twice the time that the slowest voice setting takes. */
const LONGEST_WORD_MS = 1200;

export const useVoice = create<VoiceTimes & { readonly hasFailed: boolean }>(
  () => ({ startedAtMs: -Infinity, busyUntilMs: -Infinity, hasFailed: false }),
);

let newest = 0;

/** The deadline frees the voice when an engine never reports the end. */
export async function say(text: string): Promise<void> {
  const mine = ++newest;
  const startedAtMs = clock.nowMs();
  const busyUntilMs = startedAtMs + text.split(' ').length * LONGEST_WORD_MS;
  useVoice.setState({ startedAtMs, busyUntilMs });
  const end = await speaker
    .speak(text, usePreferences.getState().speechRate)
    .catch(() => 'failed');
  if (mine !== newest) return;
  useVoice.setState({ busyUntilMs: -Infinity, hasFailed: end === 'failed' });
}

export function hush(): void {
  if (useVoice.getState().busyUntilMs === -Infinity) return;
  newest += 1;
  speaker.stop();
  useVoice.setState({ busyUntilMs: -Infinity });
}

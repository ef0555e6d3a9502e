import { clamp } from '../../shared/clamp';
import type { Traffic } from './types';

type Clock = Pick<Traffic, 'clockOffsetMs' | 'laggingAnswers'>;

/** 40 ms is 10 m at airliner speed: too little to see. */
const SLEW_MS = 40;
const STEP_MS = 1500;
/** No answer can be slower than the request's timeout. */
const SLOWEST_ANSWER_MS = 9000;
const LAGGING_ANSWERS_FOR_STEP = 3;

/**
 * An answer's delay only ever makes the server's clock look behind. So a time
 * well ahead is believed at once, and one behind only when it keeps coming.
 */
export function syncClock(traffic: Traffic, offsetMs: number): Clock {
  const errorMs = offsetMs - traffic.clockOffsetMs;
  const laggingAnswers = errorMs < -STEP_MS ? traffic.laggingAnswers + 1 : 0;
  const hasStepped =
    traffic.feedAtMs === null ||
    errorMs > STEP_MS ||
    errorMs < -SLOWEST_ANSWER_MS ||
    laggingAnswers >= LAGGING_ANSWERS_FOR_STEP;
  if (hasStepped) return { clockOffsetMs: offsetMs, laggingAnswers: 0 };
  const slewMs = clamp(errorMs, -SLEW_MS, SLEW_MS);
  return { clockOffsetMs: traffic.clockOffsetMs + slewMs, laggingAnswers };
}

import { activity } from '../activity';
import { countingSleep } from './countingSleep';

export const realClock = countingSleep(
  { nowMs: () => performance.now(), wallMs: () => Date.now() },
  activity,
);

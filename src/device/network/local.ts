import { type LocalValue, localValue } from '../localValue';

export function makeLocalNetwork(): LocalValue<boolean> {
  return localValue(true);
}

import { type LocalValue, localValue } from '../localValue';

export function makeLocalPower(): LocalValue<boolean> {
  return localValue(false);
}

import { type LocalValue, localValue } from '../localValue';

export function makeLocalActivity(): LocalValue<boolean> {
  return localValue(true);
}

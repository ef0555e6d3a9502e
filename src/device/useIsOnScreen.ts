import { useEffect, useState } from 'react';
import { activity } from './activity';

/** False on the first render, before the device has said. */
export function useIsOnScreen(): boolean {
  const [isOnScreen, setIsOnScreen] = useState(false);
  useEffect(() => activity.watch(setIsOnScreen), []);
  return isOnScreen;
}

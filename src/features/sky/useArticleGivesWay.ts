import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useSky } from './useSky';

/** A new emergency closes the article, which would hide its banner. */
export function useArticleGivesWay(): void {
  const isOpen = usePathname() === '/airframe';
  useEffect(() => {
    if (!isOpen) return;
    return useSky.subscribe((sky, before) => {
      if (sky.focus.alarm !== before.focus.alarm) router.dismissTo('/');
    });
  }, [isOpen]);
}

import { router, useFocusEffect } from 'expo-router';

/** A redirect would stack a second Sky on the one that is always beneath. */
function backToSky(): void {
  router.dismissTo('/');
}

export default function UnknownRoute(): null {
  useFocusEffect(backToSky);
  return null;
}

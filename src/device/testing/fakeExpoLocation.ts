import { Platform } from 'react-native';

export const Accuracy = { High: 4 };

const fresh = () => ({
  permission: 'undetermined',
  answer: 'granted',
  canAskAgain: true,
  isPrecise: true,
  isOn: true,
  lastKnown: null,
  positionWatches: new Set(),
  headingWatches: new Set(),
});

/** The phone behind the fake, which follows expo-location's native sources. */
export const phone = {
  ...fresh(),
  reset: (changes = {}) => Object.assign(phone, fresh(), changes),
  moveTo(coords) {
    for (const { onValue } of phone.positionWatches) onValue({ coords });
  },
  turnTo(heading) {
    for (const { onValue } of phone.headingWatches) onValue(heading);
  },
  /** An error ends the stream for good. */
  breakWatches() {
    for (const watches of [phone.positionWatches, phone.headingWatches]) {
      for (const { onError } of watches) onError('unavailable');
      watches.clear();
    }
  },
};

export async function getForegroundPermissionsAsync() {
  const details =
    Platform.OS === 'ios'
      ? { ios: { accuracy: phone.isPrecise ? 'full' : 'reduced' } }
      : { android: { accuracy: phone.isPrecise ? 'fine' : 'coarse' } };
  const { permission: status, canAskAgain } = phone;
  return { status, granted: status === 'granted', canAskAgain, ...details };
}

export async function requestForegroundPermissionsAsync() {
  if (phone.canAskAgain) phone.permission = phone.answer;
  if (Platform.OS === 'ios') phone.canAskAgain = phone.permission !== 'denied';
  return getForegroundPermissionsAsync();
}

export const hasServicesEnabledAsync = async () => phone.isOn;

export const getLastKnownPositionAsync = async () =>
  phone.lastKnown && { coords: phone.lastKnown };

function subscribe(watches, onValue, onError) {
  if (phone.permission !== 'granted') throw new Error('Not authorized');
  const watch = { onValue, onError };
  watches.add(watch);
  return { remove: () => watches.delete(watch) };
}

export const watchPositionAsync = async (_options, onValue, onError) =>
  subscribe(phone.positionWatches, onValue, onError);

export const watchHeadingAsync = async (onValue, onError) =>
  subscribe(phone.headingWatches, onValue, onError);

export const HEATHROW = {
  latitude: 51.47,
  longitude: -0.45,
  accuracy: 5,
  altitude: 70,
  altitudeAccuracy: 8,
};

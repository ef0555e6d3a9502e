import { renderHook, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { phone } from '../testing/fakeExpoLocation';
import { gravity } from '../testing/fakeGravity';
import { display, Orientation } from '../testing/fakeScreenOrientation';
import { gripTurn, useGrip } from './grip';
import { phoneCompass } from './real';

const SEATTLE = { lat: 47.6, lon: -122.3 };

/** Each platform hears of it in its own way. */
function rotate(orientation, interfaceOrientation) {
  display.rotate(orientation);
  gripTurn.set(interfaceOrientation);
}

async function watch(permission = 'granted') {
  phone.reset({ permission });
  display.listeners.clear();
  rotate(Orientation.PORTRAIT_UP, 0);
  const reports = [];
  const unwatch = phoneCompass.watch(SEATTLE, (report) => reports.push(report));
  await new Promise((resolve) => setImmediate(resolve));
  return { latest: () => reports.at(-1), unwatch };
}

test.each([
  [361.4, 1.4],
  [-4, 356],
  [0, 0],
])('case 14: a true heading of %d counts as %d', async (trueHeading, deg) => {
  const { latest } = await watch();
  phone.turnTo({ trueHeading, magHeading: 200 });
  expect(latest().deg).toBeCloseTo(deg);
});

test('an unknown true heading is magnetic plus the declination', async () => {
  const { latest } = await watch();
  phone.turnTo({ trueHeading: -1, magHeading: 350 });
  // Seattle's declination is about 15° east.
  expect(Math.abs(latest().deg - 5)).toBeLessThan(1.5);
});

test('the heading is that of the top of the screen', async () => {
  const { latest } = await watch();
  phone.turnTo({ trueHeading: 300 });
  // The top of the phone now points to the user's left.
  rotate(Orientation.LANDSCAPE_RIGHT, 90);
  expect(latest().deg).toBe(30);
  rotate(Orientation.LANDSCAPE_LEFT, 270);
  expect(latest().deg).toBe(210);
  rotate(Orientation.PORTRAIT_DOWN, 180);
  expect(latest().deg).toBe(120);
});

test('an Android phone raised past upright still faces forward', async () => {
  const { latest } = await watch();
  renderHook(useGrip);
  const isAndroid = Platform.OS === 'android';
  // Tipped back, Android reports the way that the top edge points: behind.
  gravity.set({ z: 5, interfaceOrientation: 0 });
  phone.turnTo({ trueHeading: isAndroid ? 210 : 30 });
  await waitFor(() => expect(latest().deg).toBe(30));
});

test('a missing permission and a failed sensor are told apart', async () => {
  expect((await watch('denied')).latest().lack).toBe('permission');
  const { latest } = await watch();
  phone.breakWatches();
  expect(latest().lack).toBe('sensor');
});

test('ending the watch releases the sensor and the screen', async () => {
  (await watch()).unwatch();
  expect(phone.headingWatches.size + display.listeners.size).toBe(0);
});

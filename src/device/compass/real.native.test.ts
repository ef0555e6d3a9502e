import { phone } from '../testing/fakeExpoLocation';
import { display, Orientation } from '../testing/fakeScreenOrientation';
import { phoneCompass } from './real';

const SEATTLE = { lat: 47.6, lon: -122.3 };

async function watch(permission = 'granted') {
  phone.reset({ permission });
  display.listeners.clear();
  display.rotate(Orientation.PORTRAIT_UP);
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
  display.rotate(Orientation.LANDSCAPE_RIGHT);
  expect(latest().deg).toBe(30);
  display.rotate(Orientation.LANDSCAPE_LEFT);
  expect(latest().deg).toBe(210);
  display.rotate(Orientation.PORTRAIT_DOWN);
  expect(latest().deg).toBe(120);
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

import { act, renderHook } from '@testing-library/react-native';
import { activity } from '../../device/activity';
import { HEATHROW, phone } from '../../device/testing/fakeExpoLocation';
import { usePreferences } from '../settings/usePreferences';
import { currentHeadingDeg, heading, useCompassStatus } from './useHeading';
import { requestGps, useObserver } from './useObserver';
import { useObserverService } from './useObserverService';

jest.mock('../../device/activity', () => ({
  activity: jest
    .requireActual('../../device/activity/local')
    .makeLocalActivity(),
}));
jest.useFakeTimers();

const PARIS = { lat: 49.01, lon: 2.55, altM: null };
const observer = () => useObserver.getState().observer;

async function after(action, waitMs = 0) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(waitMs));
}

async function start(phoneChanges, manualLocation = null) {
  phone.reset(phoneChanges);
  activity.set(true);
  await usePreferences.opened;
  usePreferences.setState({ manualLocation });
  useObserver.setState(useObserver.getInitialState(), true);
  useCompassStatus.setState(useCompassStatus.getInitialState(), true);
  const service = jest.fn(useObserverService);
  renderHook(service);
  await after(() => null);
  return service;
}

const GRANTED = { permission: 'granted', lastKnown: HEATHROW };

test('a walk is followed, and jitter does not touch the store', async () => {
  await start(GRANTED);
  const before = useObserver.getState();
  await after(() => phone.moveTo({ ...HEATHROW, latitude: 51.4701 }));
  expect(useObserver.getState()).toBe(before);
  await after(() => phone.moveTo({ ...HEATHROW, latitude: 51.48 }));
  expect(observer()).toMatchObject({ lat: 51.48, source: 'gps' });
});

test('sensors stop in the background, and permission is checked on return', async () => {
  await start(GRANTED);
  await after(() => activity.set(false));
  expect(phone.positionWatches.size + phone.headingWatches.size).toBe(0);
  phone.reset({ permission: 'denied', canAskAgain: false });
  await after(() => activity.set(true));
  expect(useObserver.getState()).toMatchObject({
    observer: null,
    gps: 'denied',
  });
});

test('a typed place wins and switches GPS off', async () => {
  await start(GRANTED);
  await after(() => usePreferences.setState({ manualLocation: PARIS }));
  expect(observer()).toMatchObject({ lat: 49.01, source: 'manual' });
  expect(phone.positionWatches.size).toBe(0);
});

test('going back to GPS keeps the typed place until there is a fix', async () => {
  await start({ answer: 'denied' }, PARIS);
  await after(requestGps);
  expect(useObserver.getState().gps).toBe('denied');
  phone.reset();
  await after(requestGps);
  expect(observer().source).toBe('manual');
  await after(() => phone.moveTo(HEATHROW));
  expect(observer().source).toBe('gps');
  expect(usePreferences.getState().manualLocation).toBeNull();
});

test('GPS recovers by itself from the switch and from an error', async () => {
  await start({ ...GRANTED, isOn: false });
  expect(useObserver.getState().gps).toBe('off');
  await after(() => phone.reset(GRANTED), 5000);
  expect(observer().lat).toBe(51.47);
  await after(phone.breakWatches, 5000);
  await after(() => phone.moveTo({ ...HEATHROW, latitude: 51.48 }));
  expect(observer().lat).toBe(51.48);
});

test('a turn past north ends on the last sample, with no render and no timer left', async () => {
  const service = await start(GRANTED);
  await after(() => phone.turnTo({ trueHeading: 350 }));
  const renders = service.mock.calls.length;
  const fromDeg = heading.getState();
  await after(() => phone.turnTo({ trueHeading: 20 }), 3000);
  expect(currentHeadingDeg()).toBeCloseTo(20);
  expect(heading.getState() - fromDeg).toBeCloseTo(30);
  expect(service).toHaveBeenCalledTimes(renders);
  expect(jest.getTimerCount()).toBe(0);
});

test('case 14: a silent compass is given up on, and taken back if it speaks', async () => {
  await start(GRANTED);
  expect(useCompassStatus.getState().kind).toBe('waiting');
  await after(() => null, 3000);
  expect(useCompassStatus.getState().why).toMatch(/No compass/);
  expect(currentHeadingDeg()).toBeNull();
  await after(() => phone.turnTo({ trueHeading: 90 }));
  expect(currentHeadingDeg()).toBe(90);
});

test('without permission the compass says what it needs', async () => {
  await start({}, PARIS);
  expect(useCompassStatus.getState().why).toMatch(/location access/);
});

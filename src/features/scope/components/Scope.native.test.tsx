import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';
import { BLANK_AIRCRAFT } from '../../../../server/standin/script';
import { heading, useCompassStatus } from '../../observer/useHeading';
import { usePreferences } from '../../settings/usePreferences';
import { EMPTY_SKY, stepSky } from '../../sky/step';
import { Scope } from './Scope';

jest.mock('expo-symbols', () => ({ SymbolView: 'SymbolView' }));
jest.useFakeTimers();

const HIDDEN = { includeHiddenElements: true };
const viewpoint = {
  spot: { lat: 51.47, lon: -0.45, altM: 0 },
  reach: 'normal',
  sectors: null,
};

function skyNow() {
  const nowMs = Date.now();
  const flight = {
    ...BLANK_AIRCRAFT,
    lon: -0.45,
    groundSpeedKt: 250,
    trackDeg: 90,
    lastSeenAt: new Date(nowMs).toISOString(),
  };
  const aircraft = [
    {
      ...flight,
      icao24: '400a1b',
      callsign: 'BAW117',
      typeCode: 'A320',
      lat: 51.49,
    },
    { ...flight, icao24: '43c001', callsign: 'RRR12', dbFlags: 1, lat: 51.41 },
  ];
  const answer = {
    aircraft,
    feedAtMs: nowMs,
    serverNowMs: nowMs,
    isDemo: false,
  };
  const placed = stepSky(EMPTY_SKY, { kind: 'viewpoint', viewpoint }, nowMs);
  return stepSky(placed, { kind: 'answer', answer }, nowMs);
}

function show(changes = {}) {
  const { inView, focused } = skyNow();
  const props = {
    sky: createStore(() => ({
      viewpoint,
      inView,
      focused,
      marks: [],
      closestAtMs: null,
      isGrey: false,
    })),
    skyNowMs: Date.now,
    isIdle: false,
    isActive: true,
    onPick: jest.fn(),
    ...changes,
  };
  render(<Scope {...props} />);
  const layout = { width: 358, height: 358 };
  fireEvent(screen.getByTestId('scope'), 'layout', { nativeEvent: { layout } });
  pass(1000);
  return props;
}

const pass = (ms) => act(() => jest.advanceTimersByTime(ms));
const part = (id) => screen.getByTestId(`scope-${id}`, HIDDEN);

beforeEach(() => {
  usePreferences.setState({ orientation: 'north', scopeCentre: 'aircraft' });
  useCompassStatus.setState({ kind: 'waiting' }, true);
});

test('the dial moves, and stops in the background', () => {
  const props = show();
  expect(screen.getByText('BAW117', HIDDEN)).toBeTruthy();
  const before = part('observer').props.d;
  pass(1000);
  expect(part('observer').props.d).not.toBe(before);

  screen.rerender(<Scope {...props} isActive={false} />);
  const paused = part('observer').props.d;
  pass(3000);
  expect(part('observer').props.d).toBe(paused);
});

test('a tap picks a blip, and a screen reader picks from the list', () => {
  const { onPick } = show();
  fireGestureHandler(getByGestureTestId('scope-tap'), [{ x: 179, y: 179 }]);
  expect(onPick).toHaveBeenLastCalledWith('400a1b');
  expect(
    screen.getByLabelText(
      'BA 117, Airbus A320, 1.2 nm north, 5,000 ft, in focus',
    ),
  ).toBeTruthy();
  fireEvent(screen.getByLabelText(/military/), 'accessibilityTap');
  expect(onPick).toHaveBeenLastCalledWith('43c001');
});

test('case 12: heading-up turns the dial as a view', () => {
  usePreferences.setState({ orientation: 'heading' });
  useCompassStatus.setState({ kind: 'live' }, true);
  heading.setState(90);
  show();
  expect(getAnimatedStyle(part('turning')).transform).toEqual([
    { rotate: '-90deg' },
  ]);
});

test('case 14: with no compass, north is up and a note says why', () => {
  usePreferences.setState({ orientation: 'heading' });
  useCompassStatus.setState(
    { kind: 'unavailable', why: 'No compass here' },
    true,
  );
  show();
  expect(screen.getByText('No compass here')).toBeTruthy();
  expect(screen.getByText('North up')).toBeTruthy();
  expect(getAnimatedStyle(part('turning')).transform).toEqual([
    { rotate: '0deg' },
  ]);
});

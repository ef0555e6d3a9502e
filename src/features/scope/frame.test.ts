import { expect, test } from 'vitest';
import { GLIDE_MS } from '../../shared/design/tokens';
import { dialOf } from './dial';
import { nextFrame } from './frame';
import { apartPt, rotator } from './projection';
import { audit } from './testing/audit';
import {
  crowd,
  frameOf,
  inputOf,
  PHONE,
  START_MS,
  scripted,
  skyOf,
  viewpointOf,
  watch,
} from './testing/watch';

const CENTRE = { x: 0, y: 0 };
const A = {
  callsign: 'BAW117',
  typeCode: 'A320',
  lat: 51.49,
  lon: -0.45,
  groundSpeedKt: 250,
  trackDeg: 90,
};
const PARKED = [
  { bearingDeg: 0, distanceM: 3000 },
  { bearingDeg: 120, distanceM: 8000 },
];

function until(frame, input, endMs) {
  let last = frame;
  while (last.dueMs <= endMs) last = nextFrame(last, input, 0, last.dueMs);
  return last;
}

test('the focus is the centre by default, and the observer when asked or alone', () => {
  expect(apartPt(frameOf([A]).plot.focus, CENTRE)).toBe(0);
  expect(
    apartPt(frameOf([A], { centre: 'observer' }).plot.observer, CENTRE),
  ).toBe(0);
  expect(apartPt(frameOf([]).plot.observer, CENTRE)).toBe(0);
});

test.each([358, 260])(
  'on Normal, 2 km is at least 20 pt on a dial of %d',
  (sizePt) => {
    for (const centre of ['aircraft', 'observer']) {
      const { plot } = frameOf([{ distanceM: 2000 }], {
        centre,
        dial: dialOf(sizePt, 1),
      });
      expect(apartPt(plot.focus, plot.observer)).toBeGreaterThanOrEqual(20);
    }
  },
);

test('the rim holds the whole sky, and other aircraft never move it', () => {
  const opposite = { bearingDeg: 180, distanceM: 59_900, altBaroFt: 38_000 };
  const focus = { distanceM: 20_000, altBaroFt: 38_000 };
  const { plot } = frameOf([focus, opposite]);
  expect(plot.lens).toEqual(frameOf([focus]).plot.lens);
  expect(plot.lens.rimM).toBeCloseTo(80_000, 0);
  expect(plot.blips[1].y).toBeLessThan(PHONE.plotPt);
});

test.each([1 / 12, 1, 6])(
  'a stretch of %d keeps every aircraft and some rings',
  (zoom) => {
    const { plot } = frameOf(crowd(40), { zoom });
    expect(plot.blips).toHaveLength(40);
    for (const blip of plot.blips)
      expect(apartPt(blip, CENTRE)).toBeLessThan(PHONE.plotPt);
    expect(plot.rings.length).toBeGreaterThanOrEqual(1);
  },
);

test('rings are round numbers in the user’s units', () => {
  const texts = (units) =>
    frameOf([], { units }).plot.rings.map(({ text }) => text);
  expect(texts('imperial')).toEqual(['2 nm', '5 nm', '15 nm']);
  expect(texts('metric')).toEqual(['3 km', '10 km', '30 km']);
});

test.each([
  ['focus', (sky) => ({ focused: sky.inView[1] })],
  ['centre', () => ({ centre: 'observer' })],
  ['preset', () => ({ viewpoint: viewpointOf('far') })],
])('a change of %s glides, or jumps under reduced motion', (_name, change) => {
  const sky = skyOf(PARKED);
  const first = nextFrame(null, inputOf(sky), 0, START_MS);
  const input = inputOf(sky, change(sky));
  const goal = nextFrame(null, input, 0, START_MS).plot.observer;
  let frame = nextFrame(first, input, 0, START_MS + 1);
  expect(frame.plot.observer.y).toBeCloseTo(first.plot.observer.y);
  frame = until(frame, input, START_MS + GLIDE_MS / 3);
  expect(apartPt(frame.plot.observer, goal)).toBeGreaterThan(1);
  frame = until(frame, input, START_MS + GLIDE_MS + 50);
  expect(frame.plot.observer).toEqual(goal);

  const reduced = { ...input, isMotionReduced: true };
  expect(nextFrame(first, reduced, 0, START_MS + 1).plot.observer).toEqual(
    goal,
  );
});

test('a fix 700 m off its prediction is eased in, in steps of at most 1.5 pt', () => {
  const answers = scripted([A], 30, (script, atS) => {
    const [{ lat }] = script.aircraftAt(START_MS + atS * 1000);
    if (atS === 5) script.amend('400001', { lat: lat - 0.0063 });
  });
  const frames = [...watch(answers, viewpointOf(), { centre: 'observer' })];
  expect(audit(frames).longestStepPt).toBeLessThanOrEqual(1.5);
  const { plot } = frames.at(-1);
  const fresh = nextFrame(null, plot.input, 0, plot.atMs).plot;
  expect(apartPt(plot.focus, fresh.focus)).toBeLessThan(0.2);
});

test('a draw that comes late is made up in small steps', () => {
  const input = inputOf(skyOf([A]), { centre: 'observer' });
  const first = nextFrame(null, input, 0, START_MS);
  const late = nextFrame(first, input, 0, START_MS + 4000);
  expect(apartPt(late.plot.focus, first.plot.focus)).toBeLessThanOrEqual(1.5);
  const { plot } = until(late, input, START_MS + 5000);
  const fresh = nextFrame(null, input, 0, plot.atMs).plot;
  expect(apartPt(plot.focus, fresh.focus)).toBeLessThan(0.01);
});

test('blips fade in and out, and a still sky then needs no draw', () => {
  const input = inputOf(skyOf(PARKED));
  const first = nextFrame(null, input, 0, START_MS);
  expect(first.plot.blips[1].member.opacity).toBeLessThan(0.5);
  const still = until(first, input, START_MS + 1000);
  expect(still.plot.blips[1].member.opacity).toBe(1);
  expect(still.dueMs).toBe(Number.POSITIVE_INFINITY);
  expect(nextFrame(still, input, 0, START_MS + 2000)).toBe(still);

  const fewer = { ...input, inView: input.inView.slice(0, 1) };
  const leaving = nextFrame(still, fewer, 0, START_MS + 2000);
  expect(
    until(leaving, fewer, START_MS + 2200).plot.blips[1].member.opacity,
  ).toBeLessThan(1);
  expect(until(leaving, fewer, START_MS + 3000).plot.blips).toHaveLength(1);
});

test.each([10, 300])(
  '%d aircraft under a turning compass keep every promise',
  (count) => {
    const turning = (nowMs) => (nowMs - START_MS) * 0.03;
    const found = audit(
      watch(scripted(crowd(count), 30), viewpointOf(), {}, turning),
    );
    expect(found).toMatchObject({
      overlaps: 0,
      offScope: 0,
      astray: 0,
      eightOfMany: 1,
    });
    expect(found.longestStepPt).toBeLessThanOrEqual(1.5);
    expect(found.movesPerMinute).toBeLessThan(5);
  },
);

test('large text leaves fewer labels, and still none that overlap', () => {
  const dial = dialOf(260, 2);
  const found = audit(watch(scripted(crowd(30), 30), viewpointOf(), { dial }));
  expect(found.overlaps).toBe(0);
});

test('when room runs out, an emergency and a military aircraft keep their labels', () => {
  const flights = crowd(60);
  flights[58] = { ...flights[58], dbFlags: 1 };
  flights[59] = { ...flights[59], squawk: '7700' };
  const titles = frameOf(flights).layout.labels.map(
    ({ request }) => request.title,
  );
  expect(titles).toEqual(expect.arrayContaining(['BAW59', 'BAW60']));
  expect(titles.length).toBeLessThan(20);
});

test('a label gives callsign, altitude and trend in the user’s units', () => {
  const words = (units) =>
    frameOf([{ ...A, vertRateFpm: -700 }], { units }).layout.labels.find(
      ({ key }) => key === '400001',
    ).request;
  expect(words('imperial')).toMatchObject({
    title: 'BAW117',
    detail: '5,000 ↓',
  });
  expect(words('metric').detail).toBe('1,520 ↓');
});

test('the focus’s course bends with its turn and marks the closest point', () => {
  const inbound = {
    lat: 51.49,
    lon: -0.55,
    altBaroFt: 15_000,
    groundSpeedKt: 250,
    trackDeg: 90,
  };
  const last = (flight) =>
    [
      ...watch(scripted([flight], 20), viewpointOf(), { centre: 'observer' }),
    ].at(-1).plot;
  const { course, trails, focus } = last(inbound);
  expect(Math.abs(course.closest.x)).toBeLessThan(0.2);
  expect(course.closest.y).toBeLessThan(-20);
  expect(trails[0].points.at(-1).x).toBeLessThan(focus.x - 10);

  const [receding] = watch(
    scripted([{ ...inbound, trackDeg: 270 }]),
    viewpointOf(),
  );
  expect(receding.plot.course.closest).toBeNull();

  const { points } = [
    ...watch(scripted([{ ...inbound, turnRateDegS: 2 }], 20), viewpointOf()),
  ].at(-1).plot.course;
  const bearingOf = ({ x, y }) => (Math.atan2(x, -y) * 180) / Math.PI;
  expect(bearingOf(points.at(-1)) - bearingOf(points[1])).toBeGreaterThan(10);
});

test('case 11: a wobbling, then stopped blip keeps pointing at 120°', () => {
  const slow = { ...A, groundSpeedKt: 90, trackDeg: 120 };
  const answers = scripted([slow], 40, (script, atS) => {
    const [{ lat }] = script.aircraftAt(START_MS + atS * 1000);
    const wobble = { lat: lat + (atS % 10 ? 0.00027 : -0.00027) };
    script.amend(
      '400001',
      atS < 25 ? wobble : { groundSpeedKt: 0, trackDeg: null },
    );
  });
  for (const { plot } of watch(answers, viewpointOf('far'))) {
    expect(plot.focus.pointingDeg).toBeCloseTo(120, 0);
  }
});

test('case 12: with east up, an eastbound aircraft to the north is on the left and points up', () => {
  const { plot, layout } = frameOf([A], { centre: 'observer' }, 90);
  const { x, y } = rotator(-layout.upDeg)(plot.focus);
  expect(x).toBeLessThan(-20);
  expect(y).toBeCloseTo(0);
  expect(plot.focus.pointingDeg - layout.upDeg).toBeCloseTo(0);
});

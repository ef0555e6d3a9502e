import { expect, test } from 'vitest';
import { operatorOf } from './operators';

const NONE = {
  icao24: '400a1b',
  registration: null,
  callsign: null,
  typeCode: null,
};

test.each([
  [{ registration: 'GPOLA' }, 'Police'],
  [{ callsign: 'POLICE21' }, 'Police'],
  [{ callsign: 'HLE27' }, 'Medevac'],
  [{ registration: 'IDPCD' }, 'Fire'],
  [{ callsign: 'C6548', typeCode: 'AS65' }, 'Coast guard'],
  [{ callsign: 'NASA802' }, 'Space agency'],
  [{ registration: 'VHPVO', typeCode: 'A139' }, 'Police'],
  [{ registration: 'DHVBX', typeCode: 'EC35', callsign: 'CHX4' }, 'Medevac'],
])('tags %j as %s', (marks, operator) => {
  expect(operatorOf({ ...NONE, ...marks }, [])).toBe(operator);
});

test.each([
  {},
  { registration: 'GPOLY', typeCode: 'C150' },
  { registration: 'VHPVA', typeCode: 'C172' },
  { registration: 'N123PD', typeCode: 'SR22' },
  { callsign: 'FD301', typeCode: 'A320' },
  { callsign: 'XNASA1' },
])('leaves %j alone', (marks) => {
  expect(operatorOf({ ...NONE, ...marks }, [])).toBeNull();
});

test('an imported address comes before any rule', () => {
  const marks = { ...NONE, registration: 'GPOLA' };
  expect(operatorOf(marks, ['400a1b|Fire'])).toBe('Fire');
});

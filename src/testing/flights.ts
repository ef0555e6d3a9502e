/** In view at 34°. */
export const AIRLINER = {
  icao24: '400a1b',
  callsign: 'BAW117',
  typeCode: 'A320',
  distanceM: 2200,
};

export const INBOUND = {
  icao24: 'ae1234',
  typeCode: 'C17',
  dbFlags: 1,
  bearingDeg: 315,
  distanceM: 70_000,
  trackDeg: 135,
  groundSpeedKt: 300,
  altBaroFt: 15_000,
};

export const REACH_NAMES = {
  overhead: 'Overhead',
  near: 'Near',
  normal: 'Normal',
  far: 'Far',
} as const;

export const SETTINGS_WORDING = {
  title: 'Settings',
  reach: 'Reach',
  display: 'Display',
  orientation: 'Scope orientation',
  orientations: { north: 'North up', heading: 'Heading up' },
  units: 'Units',
  unitSets: { imperial: 'ft · kt · nm', metric: 'm · km/h · km' },
} as const;

declare module 'magvar' {
  /** Degrees that magnetic north lies east of true north, today. */
  export function magvar(lat: number, lon: number): number;
}

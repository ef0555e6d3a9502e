export interface Clock {
  /** Never goes back, whatever the user sets, and counts time asleep. */
  readonly nowMs: () => number;
  /** Unix time as the device believes it. */
  readonly wallMs: () => number;
}

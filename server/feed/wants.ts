import { keyOf } from '../aircraft/area';
import type { Area } from '../sources';
import { type Centre, covers } from './coverage';

const MAX_WANTS = 5000;
const UNWATCHED_AFTER_MS = 20_000;

/** An area that a phone has asked for and that needs a newer picture. */
export interface Want {
  readonly area: Area;
  readonly sinceMs: number;
  readonly askedAtMs: number;
}

/** First come, first served, which is what gives areas fair turns. */
export class Wants {
  readonly #wants = new Map<string, Want>();

  get size(): number {
    return this.#wants.size;
  }

  /** An area keeps its place in line. False when the line is full. */
  add(area: Area, nowMs: number): boolean {
    const key = keyOf(area);
    const known = this.#wants.get(key);
    if (!known && this.size >= MAX_WANTS) return false;
    const sinceMs = known?.sinceMs ?? nowMs;
    this.#wants.set(key, { area, sinceMs, askedAtMs: nowMs });
    return true;
  }

  /** The longest waiting area that somebody still watches. */
  first(nowMs: number): Want | undefined {
    for (const [key, want] of this.#wants) {
      if (nowMs - want.askedAtMs <= UNWATCHED_AFTER_MS) return want;
      this.#wants.delete(key);
    }
    return undefined;
  }

  hasAnyIn(centre: Centre): boolean {
    return [...this.#wants.values()].some(({ area }) => covers(centre, area));
  }

  /** Ends the wants that a query covers, if they began by `untilMs`. */
  settle(centre: Centre, untilMs = Number.POSITIVE_INFINITY): void {
    for (const [key, { area, sinceMs }] of this.#wants) {
      if (sinceMs <= untilMs && covers(centre, area)) this.#wants.delete(key);
    }
  }
}

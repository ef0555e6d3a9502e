import {
  ROUTE_KEPT_MS,
  ROUTE_MISS_KEPT_MS,
  type Route,
  type Stop,
} from '../../shared/api/route';
import type { Progress } from './leg';
import { type ShownLeg, steadyLeg } from './steadyLeg';
import type { RouteState } from './types';

interface Page {
  /** Null after a miss or a failure. */
  readonly stops: readonly Stop[] | null;
  readonly expiresAtMs: number;
  shown: { readonly icao24: string; readonly leg: ShownLeg | null } | null;
}

export interface RouteBook {
  /** Settles, and never rejects, once `read` has an answer for the callsign. */
  request(callsign: string): Promise<void>;
  read(callsign: string, icao24: string, flight: Progress): RouteState;
  size(): number;
}

const LOADING: RouteState = { kind: 'loading' };
const UNAVAILABLE: RouteState = { kind: 'unavailable' };

/** Answers are filed by callsign, so a late one cannot reach another flight. */
export function createRouteBook(
  fetchRoute: (callsign: string) => Promise<Route | null>,
  nowMs: () => number,
): RouteBook {
  const pages = new Map<string, Page>();
  const pending = new Map<string, Promise<void>>();

  async function load(callsign: string): Promise<void> {
    const [stops, keptMs] = await fetchRoute(callsign).then(
      (route) =>
        route
          ? ([route.stops, ROUTE_KEPT_MS] as const)
          : ([null, ROUTE_MISS_KEPT_MS] as const),
      () => [null, 0] as const,
    );
    pages.set(callsign, { stops, expiresAtMs: nowMs() + keptMs, shown: null });
    pending.delete(callsign);
  }

  return {
    request(callsign) {
      for (const [key, page] of pages) {
        // "Route unavailable" stays up while its own callsign is asked for again.
        const isOnShow = key === callsign && !page.stops;
        if (page.expiresAtMs <= nowMs() && !isOnShow) pages.delete(key);
      }
      const isKnown = (pages.get(callsign)?.expiresAtMs ?? 0) > nowMs();
      if (!isKnown && !pending.has(callsign)) {
        pending.set(callsign, load(callsign));
      }
      return pending.get(callsign) ?? Promise.resolve();
    },
    read(callsign, icao24, flight) {
      const page = pages.get(callsign);
      if (!page) return LOADING;
      if (!page.stops) return UNAVAILABLE;
      const before = page.shown?.icao24 === icao24 ? page.shown.leg : null;
      const shown = steadyLeg(before, page.stops, flight, nowMs());
      page.shown = { icao24, leg: shown };
      return shown ? { kind: 'found', ...shown.leg } : UNAVAILABLE;
    },
    size: () => pages.size,
  };
}

import { z } from 'zod';

export const stopSchema = z.object({
  icao: z.string().min(1),
  iata: z.string().nullable(),
  name: z.string().min(1),
  city: z.string().nullable(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const routeSchema = z.object({
  callsign: z.string(),
  /** The first and last stops, which are the same on a round trip. */
  originIcao: z.string(),
  destIcao: z.string(),
  /** In the order flown. Nothing says which leg is the current one. */
  stops: z.array(stopSchema).min(2),
});

export type Stop = Readonly<z.infer<typeof stopSchema>>;
export type Route = Readonly<z.infer<typeof routeSchema>>;

export const ROUTE_KEPT_MS = 6 * 3_600_000;
export const ROUTE_MISS_KEPT_MS = 10 * 60_000;

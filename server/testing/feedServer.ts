import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';

/** An A320 at 5,000 ft, 1.2 nm north of 51.47, −0.45. */
export const ROW = {
  hex: '400a1b',
  flight: 'BAW117',
  t: 'A320',
  lat: 51.49,
  lon: -0.45,
  alt_baro: 5000,
  gs: 250,
  track: 90,
  squawk: '1234',
};

/** A request whose area holds ROW. */
export const HERE = '/aircraft?lat=51.5&lon=-0.5&radiusNm=54';
/** Its latitude, but not the seconds of a log line's time, as in 09:56:51.509. */
export const HERE_LATITUDE = /(?<!T\d\d:\d\d:)51\.5/;

export function feedText(rows: readonly unknown[], now = Date.now()): string {
  return JSON.stringify({ ac: rows, msg: 'No error', now });
}

export type Behaviour = (response: ServerResponse) => unknown;

export const healthy: Behaviour = (response) => response.end(feedText([ROW]));

export interface FeedServer {
  /** Of a whole-list feed. */
  readonly url: string;
  readonly areaUrl: string;
  readonly requests: IncomingMessage[];
  behaviour: Behaviour;
  stop(): void;
}

export async function startFeedServer(
  behaviour = healthy,
): Promise<FeedServer> {
  const server = createServer((request, response) => {
    feed.requests.push(request);
    feed.behaviour(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const feed: FeedServer = {
    url,
    areaUrl: `${url}/{lat}/{lon}/{radiusNm}`,
    requests: [],
    behaviour,
    stop: () => server.close().closeAllConnections(),
  };
  return feed;
}

import { Refusal } from '../http/refusal';
import type { Area, Traffic } from '../sources';
import type { Store } from '../store/types';
import type { Get } from '../upstream/get';
import { isAreaFeed, MAX_COVERED_RADIUS_NM } from './coverage';
import { FRESH_MS, isDown, isTooOld } from './freshness';
import { Poller } from './poller';
import type { FeedSettings, Picture } from './types';
import { Waiters } from './waiters';

const FIRST_WAIT_MS = 6000;
const LONE_WAIT_MS = 3500;
/** Most of a phone's 5 s period: a lone phone leaves this much quiet between polls. */
const DUE_MS = 4000;
/** With a whole-list feed every phone wants the same query. */
const EVERYWHERE: Area = { lat: 0, lon: 0, radiusNm: 0 };

/** Answers phones from memory, and has the poller renew what they look at. */
export class LiveFeed {
  readonly poller: Poller;
  readonly #waiters = new Waiters();
  readonly #isAreaFeed: boolean;
  #lastAskedAtMs = 0;
  #isStopped = false;

  constructor(feed: FeedSettings, get: Get, store: Store) {
    this.#isAreaFeed = isAreaFeed(feed.url);
    this.poller = new Poller(feed, get, store, () => this.#waiters.wake());
  }

  readonly traffic = async (asked: Area): Promise<Traffic> => {
    const area = this.#isAreaFeed ? asked : EVERYWHERE;
    if (area.radiusNm > MAX_COVERED_RADIUS_NM) {
      const limit = `at most ${MAX_COVERED_RADIUS_NM} with this server's feed`;
      throw new Refusal(400, `radiusNm: must be ${limit}`);
    }
    const nowMs = Date.now();
    const isAlone = nowMs - this.#lastAskedAtMs >= DUE_MS;
    this.#lastAskedAtMs = nowMs;

    let picture = this.#usable(area, nowMs);
    if (!picture) {
      picture = await this.#renewed(area, 0, FIRST_WAIT_MS);
    } else if (isAlone && this.#isNextInLine(picture, nowMs)) {
      // Querying on its poll, not on a timer, is what keeps a lone phone fresh.
      picture = await this.#renewed(area, nowMs - FRESH_MS, LONE_WAIT_MS);
    } else if (Math.abs(nowMs - picture.askedAtMs) >= DUE_MS) {
      this.poller.want(area, nowMs);
    }
    if (!picture) throw new Refusal(503, this.#excuse());
    return { picture: picture.answer, nowMs: Date.now() + picture.offsetMs };
  };

  /** Sends no more queries, and lets waiting requests go. */
  stop(): void {
    this.#isStopped = true;
    this.poller.stop();
    this.#waiters.wake();
  }

  #usable(area: Area, nowMs: number): Picture | undefined {
    if (isDown(this.poller.board, nowMs)) return undefined;
    const picture = this.poller.pictureOf(area);
    return picture && !isTooOld(picture, nowMs) ? picture : undefined;
  }

  #isNextInLine(picture: Picture, nowMs: number): boolean {
    const { pictures, wants, board } = this.poller;
    const isAged = nowMs - picture.arrivedAtMs > FRESH_MS;
    const isOnlyArea = picture === pictures[0] && wants.size === 0;
    return isAged && isOnlyArea && board.failure === null;
  }

  /** Waits for a picture that arrived after `afterMs`, then gives the best there is. */
  async #renewed(
    area: Area,
    afterMs: number,
    maxWaitMs: number,
  ): Promise<Picture | undefined> {
    const startMs = Date.now();
    const isDone = (): boolean => {
      const { failure, nextTurnAtMs } = this.poller.board;
      return (
        this.#isStopped ||
        (this.#usable(area, Date.now())?.arrivedAtMs ?? -1) >= afterMs ||
        (failure?.atMs ?? 0) >= startMs ||
        nextTurnAtMs > startMs + maxWaitMs
      );
    };
    if (this.poller.want(area, startMs)) {
      await this.#waiters.until(isDone, maxWaitMs);
    }
    return this.#usable(area, Date.now());
  }

  #excuse(): string {
    const { failure } = this.poller.board;
    return failure
      ? `The aircraft feed is down: ${failure.cause}.`
      : 'The aircraft feed has not answered for this area yet.';
  }
}

import { TRAFFIC_HEADERS } from '../../api/aircraft';

/** An empty sky at the level that Sentry instruments: XMLHttpRequest. */
export class FakeRequest {
  static urls = [];
  onloadend = null;
  listeners = {};

  addEventListener(name, listener) {
    this.listeners[name] = listener;
  }

  open(_method, url) {
    FakeRequest.urls.push(url);
  }

  setRequestHeader() {
    return undefined;
  }

  abort() {
    this.onloadend = null;
  }

  getAllResponseHeaders() {
    const { serverNowMs, feedAtMs } = TRAFFIC_HEADERS;
    return `${serverNowMs}: ${Date.now()}\r\n${feedAtMs}: ${Date.now()}`;
  }

  send() {
    setTimeout(() => {
      Object.assign(this, { readyState: 4, status: 200, responseText: '[]' });
      this.listeners.readystatechange?.();
      this.onloadend?.();
    });
  }
}

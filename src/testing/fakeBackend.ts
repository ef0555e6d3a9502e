import { createScript } from '../../server/standin/script';
import { TRAFFIC_HEADERS } from '../shared/api/aircraft';
import { backend } from '../shared/api/backend';

/** Answers the app's own client from the stand-in's script, with no socket. */
export function fakeBackend(origin) {
  const script = createScript(origin, () => Date.now());
  process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1';
  backend.defaults.adapter = async ({ url }) => {
    if (url !== '/aircraft') return { status: 404, data: {}, headers: {} };
    const nowMs = Date.now();
    const headers = {
      [TRAFFIC_HEADERS.serverNowMs]: `${nowMs}`,
      [TRAFFIC_HEADERS.feedAtMs]: `${nowMs}`,
    };
    return { status: 200, data: script.aircraftAt(nowMs), headers };
  };
  return script;
}

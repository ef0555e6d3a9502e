import { pickDevice } from '../pickDevice';
import { makeLocalBilling } from './local';

const LONGEST_COOKIE_S = 400 * 86_400;

// A cookie outlives the app's records, as a store's receipt outlives the app.
const sandbox = makeLocalBilling({
  read: () => /\bsandbox-receipt=([^;]*)/.exec(document.cookie)?.[1] ?? '',
  write(text) {
    // biome-ignore lint/suspicious/noDocumentCookie: cookieStore needs HTTPS
    document.cookie = `sandbox-receipt=${text}; path=/; max-age=${LONGEST_COOKIE_S}; samesite=strict`;
  },
});

/** A browser has no store, so the sandbox serves with or without a test. */
export const billing = pickDevice('billing', sandbox, () => sandbox);

/** Three letters, a digit and up to three more characters. */
const AIRLINE_CALLSIGN = /^[A-Z]{3}\d[A-Z\d]{0,3}$/;

const READABLE = /^[A-Z\d]{2,8}$/;
/** Bare digits, one repeated character and what installers leave behind. */
const JUNK = /^(\d+|(.)\2+|TEST\d*|NOCALL.*|CALLSIGN|UNKNOWN|NONE|VFR)$/;

/** Without the spaces, dots and hyphens that transponders and people add. */
export function compact(text: string): string {
  return text.toUpperCase().replace(/[\s.-]/g, '');
}

export function cleanCallsign(sent: string | null): string | null {
  const callsign = compact(sent ?? '');
  return READABLE.test(callsign) && !JUNK.test(callsign) ? callsign : null;
}

/** As route tables spell it, with no leading zeros; null for any other form. */
export function normaliseAirlineCallsign(sent: string): string | null {
  const callsign = sent.trim().toUpperCase();
  if (!AIRLINE_CALLSIGN.test(callsign)) return null;
  return callsign.slice(0, 3) + callsign.slice(3).replace(/^0+(?=\d)/, '');
}

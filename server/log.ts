export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** One JSON line on stderr. Never pass it an address, a query or a position. */
export function logError(message: string): void {
  console.error(JSON.stringify({ time: new Date().toISOString(), message }));
}

/** Requests that wait for news, each until its own condition or deadline. */
export class Waiters {
  readonly #checks = new Set<() => void>();

  until(isDone: () => boolean, maxWaitMs: number): Promise<void> {
    return new Promise((resolve) => {
      const release = (): void => {
        clearTimeout(timer);
        this.#checks.delete(check);
        resolve();
      };
      const check = (): void => {
        if (isDone()) release();
      };
      const timer = setTimeout(release, maxWaitMs);
      this.#checks.add(check);
      check();
    });
  }

  wake(): void {
    for (const check of this.#checks) check();
  }
}

/** Short-lived text by key: in memory, or shared between instances. */
export interface Store {
  /** Whether other instances can read what is set, right now. */
  isShared(): boolean;
  get(key: string): Promise<string | undefined>;
  set(key: string, text: string, ttlMs: number): Promise<void>;
  /** Takes a free key for `ttlMs` and gives 0, or gives the ms until it is free. */
  claim(key: string, ttlMs: number): Promise<number>;
  close(): void;
}

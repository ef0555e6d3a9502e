import { create } from 'zustand';

export interface StorageFault {
  readonly kind: 'read' | 'write' | 'damaged';
  readonly retry: () => void;
}

/** The current fault of each stored record, by key. */
export const useStorageFaults = create<
  Readonly<Record<string, StorageFault | null>>
>(() => ({}));

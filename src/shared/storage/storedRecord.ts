import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const FORMAT_VERSION = 1;

/** A store kept on the device. Every field of `schema` needs a fallback. */
export function storedRecord<Shape extends object>(
  key: string,
  schema: z.ZodType<Shape>,
) {
  return create<Shape>()(
    persist(() => schema.parse({}), {
      name: key,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (stored) => schema.parse(stored ?? {}),
    }),
  );
}

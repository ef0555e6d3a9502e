import type { z } from 'zod';
import { backend } from './backend';

/** Null means that the backend knows of none. Any other failure rejects. */
export async function lookUp<Found>(
  path: string,
  params: Readonly<Record<string, string>>,
  schema: z.ZodType<Found>,
): Promise<Found | null> {
  const { status, data } = await backend.get(path, {
    params,
    validateStatus: (status) => status === 200 || status === 404,
  });
  return status === 404 ? null : schema.parse(data);
}

import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const FOLDER = resolve('../shared');

/** The real recordings have no open licence, so they live outside the project. */
export const hasSharedData = existsSync(resolve(FOLDER, 'data'));

export function sharedPath(path: string): string {
  return resolve(FOLDER, path);
}

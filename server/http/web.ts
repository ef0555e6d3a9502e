import { extname, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Expo names every script, font and image after its content. */
const CONTENT_HASH = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

export function serveWebApp(app: FastifyInstance, folder: string): void {
  app.register(fastifyStatic, {
    root: resolve(folder),
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader('vary', 'accept-encoding');
      response.setHeader(
        'cache-control',
        CONTENT_HASH.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
}

/** A browser opening a screen such as /settings, as opposed to a missing file. */
export function isScreenRequest(url: string, accept = ''): boolean {
  return accept.includes('text/html') && !extname(url.replace(/\?.*/, ''));
}

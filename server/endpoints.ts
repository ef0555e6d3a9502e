import type { FastifyInstance } from 'fastify';
import { serveAircraft } from './aircraft/endpoint';
import type { Sources } from './sources';

export async function endpoints(
  app: FastifyInstance,
  { sources }: { readonly sources: Sources },
): Promise<void> {
  serveAircraft(app, sources);
}

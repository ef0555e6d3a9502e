import type { FastifyInstance } from 'fastify';
import { serveAircraft } from './aircraft/endpoint';
import { serveArticles } from './articles/endpoint';
import { serveRoutes } from './routes/endpoint';
import type { Sources } from './sources';

export async function endpoints(
  app: FastifyInstance,
  { sources }: { readonly sources: Sources },
): Promise<void> {
  serveAircraft(app, sources);
  serveRoutes(app, sources.routes);
  serveArticles(app, sources.articles);
}

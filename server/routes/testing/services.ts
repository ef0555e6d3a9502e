import Fastify from 'fastify';
import { onTestFinished, vi } from 'vitest';
import { composeApp } from '../../compose';
import { readSettings } from '../../settings';

type Answer = readonly [status: number, body: unknown, headers?: object];

/** The whole backend, with its outside services played from `answers` by path. */
export async function backendOver(answers: Record<string, Answer>) {
  const asked: { path: string; userAgent?: string }[] = [];
  const services = Fastify();
  services.get('/*', ({ url, headers }, reply) => {
    asked.push({ path: url, userAgent: headers['user-agent'] });
    const [status, body, extra] = answers[url] ?? [404, '<html>None</html>'];
    return reply
      .code(status)
      .headers({ ...extra })
      .send(body);
  });
  const base = await services.listen({ host: '127.0.0.1', port: 0 });
  const settings = readSettings({
    FEED_URL: `${base}/feed`,
    ROUTES_URL: `${base}/routes/`,
    ARTICLES_URL: `${base}/summary`,
    CONTACT: 'ops@example.com',
  });
  const app = await composeApp(settings, { isDemo: false });
  const log = vi.spyOn(console, 'error').mockReturnValue();
  onTestFinished(async () => {
    await app.close();
    await services.close();
    log.mockRestore();
  });
  async function ask(url: string) {
    const answer = await app.inject(url);
    return { status: answer.statusCode, body: answer.json() };
  }
  return { ask, asked };
}

import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';

// Fastify and its plugins are CommonJS, and call require() from the bundle.
const BANNER = `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`;

function licencesOf(inputs: readonly string[]): string {
  const folders = inputs.flatMap(
    (input) => input.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [],
  );
  return [...new Set(folders)]
    .flatMap((folder) =>
      readdirSync(folder)
        .filter((name) => /^licen[cs]e/i.test(name))
        .map((name) => `# ${folder}\n\n${readFileSync(join(folder, name))}`),
    )
    .join('\n\n');
}

/** Writes the backend as one file that needs nothing but Node. */
export function bundleServer(folder: string): void {
  const { metafile } = buildSync({
    entryPoints: ['server/main.ts'],
    outfile: join(folder, 'server.mjs'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    banner: { js: BANNER },
    metafile: true,
  });
  const licences = licencesOf(Object.keys(metafile.inputs));
  writeFileSync(join(folder, 'server-licences.txt'), licences);
}

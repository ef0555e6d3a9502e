import { readdirSync } from 'node:fs';
import { exportApp } from './expo';

for (const platform of ['ios', 'android'] as const) {
  const folder = `.cache/${platform}`;
  exportApp(platform, folder);
  const bundle = readdirSync(folder, {
    recursive: true,
    encoding: 'utf8',
  }).find((file) => /\.(hbc|js)$/.test(file));
  if (!bundle) throw new Error(`The ${platform} export made no bundle.`);
  console.log(`${folder}/${bundle}`);
}

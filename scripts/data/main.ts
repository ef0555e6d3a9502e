import { writeFileSync } from 'node:fs';
import { buildBundle } from './bundle';

for (const [path, text] of buildBundle()) writeFileSync(path, text);

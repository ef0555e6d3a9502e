import { layerFaults, purityFaults } from './layers';
import { patternFaults } from './patterns';
import { readSources } from './source';

const files = readSources(['app', 'src', 'server', 'scripts', 'bench', 'e2e']);
const faults = [
  ...files.flatMap(patternFaults),
  ...files.flatMap(layerFaults),
  ...purityFaults(files),
];
for (const fault of faults) console.error(fault);
console.log(`Checked the shape of ${files.length} files.`);
process.exitCode = faults.length > 0 ? 1 : 0;

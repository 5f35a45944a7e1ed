// Merges server/api/areas/*.yaml into the single contract server/api/openapi.yaml.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parse, stringify } from 'yaml';

const areasDirectory = 'server/api/areas';
const baseFileName = 'common.yaml';

function readArea(fileName) {
  return parse(readFileSync(`${areasDirectory}/${fileName}`, 'utf8'));
}

function addEntries(target, entries, fileName) {
  for (const [name, value] of Object.entries(entries ?? {})) {
    if (name in target) {
      throw new Error(`${fileName} redefines "${name}"`);
    }
    target[name] = value;
  }
}

const contract = readArea(baseFileName);
for (const fileName of readdirSync(areasDirectory).sort()) {
  if (fileName === baseFileName) {
    continue;
  }
  const area = readArea(fileName);
  addEntries(contract.paths, area.paths, fileName);
  for (const [section, entries] of Object.entries(area.components ?? {})) {
    addEntries(contract.components[section], entries, fileName);
  }
}

writeFileSync(
  'server/api/openapi.yaml',
  '# Code generated from areas/*.yaml by `npm run generate`. DO NOT EDIT.\n' +
    stringify(contract, { aliasDuplicateObjects: false, lineWidth: 120 }),
);

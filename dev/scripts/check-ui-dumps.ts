// Usage: tsx dev/scripts/check-ui-dumps.ts DIRECTORY
// For each `uiautomator dump` file there, checks that the picker's selector for every visible
// element finds that element again. Exits with 1 when one does not.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildSelector } from '../../src/automation/selector-builder';
import { resolveSelector } from '../../src/automation/selector-matching';
import { listVisibleNodes } from '../../src/automation/ui-tree';
import { parseUiDump } from '../../src/shell/ui-dump';

function checkDump(filePath: string): { elementCount: number; failures: string[] } {
  const xml = readFileSync(filePath, 'utf8');
  const tree = parseUiDump(xml);
  // A run matches against a fresh tree, with a selector that was stored as JSON.
  const laterTree = parseUiDump(xml);
  if (!tree || !laterTree) {
    return { elementCount: 0, failures: xml.includes('<node') ? ['The dump did not parse.'] : [] };
  }
  const nodes = listVisibleNodes(tree);
  const failures = nodes.flatMap((node) => {
    const selectorJson = JSON.stringify(buildSelector(tree, node));
    const resolution = resolveSelector(laterTree, JSON.parse(selectorJson));
    const index = tree.nodes.indexOf(node);
    const isFound = resolution.status === 'found' && resolution.node === laterTree.nodes[index];
    return isFound ? [] : [`Node ${index} is not found by ${selectorJson}`];
  });
  return { elementCount: nodes.length, failures };
}

const directory = process.argv[2];
const fileNames = directory ? readdirSync(directory).filter((name) => name.endsWith('.xml')) : [];
if (!directory || fileNames.length === 0) {
  console.error('Pass a DIRECTORY that holds .xml dumps.');
  process.exit(2);
}
let elementCount = 0;
let failureCount = 0;
for (const fileName of fileNames) {
  const result = checkDump(path.join(directory, fileName));
  result.failures.forEach((failure) => console.error(`${fileName}: ${failure}`));
  elementCount += result.elementCount;
  failureCount += result.failures.length;
}
console.log(`${fileNames.length} dumps, ${elementCount} elements, ${failureCount} failures`);
process.exitCode = failureCount > 0 ? 1 : 0;

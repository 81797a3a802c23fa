import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

/** Returns the bundle's source files, as paths from the repository root with a leading slash. */
function readSourcePaths() {
  return fs
    .readdirSync('dist', { recursive: true })
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap((filePath) => JSON.parse(fs.readFileSync(path.join('dist', filePath), 'utf8')).sources);
}

const sourcePaths = readSourcePaths();

test('the iOS bundle contains the production entry point', () => {
  assert.ok(sourcePaths.includes('/index.ts'));
});

test('the iOS bundle contains nothing from dev/, test/ or bench/', () => {
  const toolingPaths = sourcePaths.filter((sourcePath) => /^\/(dev|test|bench)\//.test(sourcePath));

  assert.deepEqual(toolingPaths, []);
});

test('the iOS bundle contains no unit test', () => {
  const testPaths = sourcePaths.filter((sourcePath) => /\.test\.tsx?$/.test(sourcePath));

  assert.deepEqual(testPaths, []);
});

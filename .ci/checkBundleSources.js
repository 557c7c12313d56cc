// Fails if a release bundle contains development code or the save converter's GPL dependency.
// Usage: node checkBundleSources.js SOURCE_MAP...
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');

const FORBIDDEN_SOURCE =
  /^\/?(frontend\/(dev|test|e2e|bench)|tools)\/|\.(test|bench)\.tsx?$|ooz-wasm/;

for (const sourceMapPath of process.argv.slice(2)) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));

  // Guards the pattern above against a change in how Metro writes paths.
  assert(sources.includes('/frontend/app/App.tsx'), `${sourceMapPath} does not list App.tsx`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  console.log(`${sourceMapPath}: ${sources.length} modules, none for development`);
}

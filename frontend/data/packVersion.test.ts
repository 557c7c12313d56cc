import { isNewerVersion } from './packVersion';

it.each([
  ['1.1.0.2', '1.1.0.1', true],
  ['1.10.0.1', '1.9.0.1', true],
  ['1.2', '1.1.9.9', true],
  ['1.1.0.1', '1.1.0', true],
  ['1.1.0.1', '1.1.0.1', false],
  ['1.1.0.0', '1.1', false],
  ['1.0.9.9', '1.1.0.1', false],
])('reports whether %s is newer than %s as %s', (version, baseVersion, expected) => {
  expect(isNewerVersion(version, baseVersion)).toBe(expected);
});

import path from 'node:path';

import { getDefaultOutputPaths } from './outputPaths';

it('bundles a pack without media into the app', () => {
  expect(getDefaultOutputPaths('1.1.0.2', false)).toEqual({
    directory: path.resolve('frontend/data/bundled'),
    zipPath: path.resolve('build/pack-1.1.0.2.zip'),
  });
});

it('keeps a pack with media in the ignored build directory', () => {
  expect(getDefaultOutputPaths('1.1.0.2', true)).toEqual({
    directory: path.resolve('build/pack-1.1.0.2-media'),
    zipPath: path.resolve('build/pack-1.1.0.2-media.zip'),
  });
});

import { PNG } from 'pngjs';

import { decodeElevation } from './elevation';

it('stretches a non-square image over a square grid of centimetres', () => {
  const image = new PNG({ width: 2, height: 1 });
  image.data.set([97, 168, 0, 255, 100, 50, 0, 255]);

  const elevation = decodeElevation(PNG.sync.write(image), 'MainMap.png');

  expect(elevation.values).toEqual([0, 1300, 0, 1300]);
});

it('names a file that is not a PNG image', () => {
  expect(() => decodeElevation(Buffer.from('text'), 'MainMap.png')).toThrow(
    'MainMap.png: not a valid PNG image',
  );
});

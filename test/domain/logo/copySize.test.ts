import fc from 'fast-check';
import { getCopyMaxSize } from 'src/domain/logo/copySize';

it.each([
  [4000, 2000, 0.25, { width: 1000, height: 500 }],
  [400, 200, 2, { width: 400, height: 200 }],
  [6000, 256, 0.25, { width: 3000, height: 128 }],
  [4800, 2, 0.25, { width: 4800, height: 2 }],
])(
  'sizes a copy of %d × %d at scale %d as %j',
  (width, height, scale, expected) => {
    const size = { width, height };

    expect(
      getCopyMaxSize({ storedSize: size, uprightSize: size }, scale),
    ).toEqual(expected);
  },
);

it('holds a rotated image both as stored and upright', () => {
  const sizes = {
    storedSize: { width: 1000, height: 4000 },
    uprightSize: { width: 4000, height: 1000 },
  };

  expect(getCopyMaxSize(sizes, 0.25)).toEqual({ width: 1000, height: 1000 });
});

it('never makes the resizer round a side to 0', () => {
  const sizes = fc.record({
    width: fc.integer({ min: 1, max: 100_000 }),
    height: fc.integer({ min: 1, max: 400 }),
  });

  fc.assert(
    fc.property(sizes, size => {
      const maxSize = getCopyMaxSize(
        { storedSize: size, uprightSize: size },
        1024 / size.width,
      );
      const scale = Math.min(
        maxSize.width / size.width,
        maxSize.height / size.height,
      );

      expect(Math.round(size.height * scale)).toBeGreaterThan(0);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

import {
  getFirstImageStep,
  getImageBudgetBytes,
  getNextImageStep,
} from 'src/domain/report/imageBudget';

describe('getImageBudgetBytes', () => {
  it('deducts the decoded size of embedded files', () => {
    expect(getImageBudgetBytes(['A'.repeat(4000), 'A'.repeat(8000)], '')).toBe(
      10_491_000,
    );
  });

  it('deducts each distinct character once', () => {
    expect(getImageBudgetBytes([], '北北🚧北')).toBe(10_498_200);
  });
});

describe('getFirstImageStep', () => {
  it.each([
    [700_000, 2400],
    [699_999, 2000],
    [400_000, 2000],
    [399_999, 1600],
    [250_000, 1600],
    [249_999, 1400],
    [170_000, 1400],
    [169_999, 1200],
    [150_000, 1200],
    [149_999, 1100],
    [125_000, 1100],
    [124_999, 1000],
    [-1, 640],
  ])('starts a budget of %d bytes at %d px', (budgetBytes, expectedPx) => {
    expect(getFirstImageStep(budgetBytes).longEdgePx).toBe(expectedPx);
  });
});

describe('getNextImageStep', () => {
  const STEP = { longEdgePx: 1200, quality: 65 };

  it('stops at a result that equals the budget', () => {
    expect(getNextImageStep(STEP, 100_000, 100_000)).toBeNull();
  });

  it('stops at the smallest step, even over the budget', () => {
    expect(
      getNextImageStep({ longEdgePx: 640, quality: 45 }, 200_000, 100_000),
    ).toBeNull();
  });

  it.each([
    [100_001, 1100],
    [200_000, 900],
    [5_000_000, 640],
  ])(
    'follows %d bytes for a budget of 100000 with %d px',
    (sizeBytes, expectedPx) => {
      expect(getNextImageStep(STEP, sizeBytes, 100_000).longEdgePx).toBe(
        expectedPx,
      );
    },
  );
});

import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { buildStampLines, getStampChange } from 'src/domain/stamp/stampLines';
import { ADDRESS_STATES } from 'src/types';
import {
  ALL_SWITCHES_OFF,
  createTestStampContent,
} from '../../support/stampContent';

function editAfterStamping(content, changes) {
  return { ...content, stampedLines: buildStampLines(content), ...changes };
}

it.each([
  [{}, null],
  [{ stampedLines: null }, 'unstamped'],
  [{ address: '14 Example Street' }, 'address'],
  [{ note: 'Repaired' }, 'note'],
  [{ note: '' }, 'note'],
  [{ note: 'Crack above\nthe door' }, null],
])('reports the edit %j as %p', (changes, expected) => {
  expect(
    getStampChange(editAfterStamping(createTestStampContent(), changes)),
  ).toBe(expected);
});

it('ignores an edit of a hidden note', () => {
  const content = createTestStampContent({}, { showNote: false });

  expect(
    getStampChange(editAfterStamping(content, { note: 'Repaired' })),
  ).toBeNull();
});

it('always agrees with a full comparison of buildStampLines', () => {
  const textArbitrary = fc.oneof(
    fc.constantFrom('', ' ', 'a b', 'a\nb', 'Address pending'),
    fc.string({ unit: 'grapheme' }),
  );
  const editArbitrary = fc.record(
    {
      note: textArbitrary,
      address: fc.option(textArbitrary),
      addressState: fc.constantFrom(...ADDRESS_STATES),
    },
    { requiredKeys: [] },
  );
  const switchesArbitrary = fc.dictionary(
    fc.constantFrom(...Object.keys(ALL_SWITCHES_OFF)),
    fc.boolean(),
  );

  fc.assert(
    fc.property(
      editArbitrary,
      editArbitrary,
      switchesArbitrary,
      (before, after, switches) => {
        const photo = editAfterStamping(
          createTestStampContent(before, switches),
          after,
        );

        expect(getStampChange(photo) === null).toBe(
          isDeepStrictEqual(buildStampLines(photo), photo.stampedLines),
        );
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

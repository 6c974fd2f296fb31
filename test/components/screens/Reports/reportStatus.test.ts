import { getReportWarning } from 'src/components/screens/Reports/reportStatus';

function createReport(changes) {
  return {
    state: 'draft',
    photoIds: ['photo-1'],
    pdfUri: 'reports/1.pdf',
    ...changes,
  };
}

it('has no warning for a ready report', () => {
  expect(getReportWarning(createReport({ state: 'ready' }))).toBeNull();
});

it.each([
  [{ state: 'draft' }, 'Needs regenerating', 'warning'],
  [{ state: 'failed' }, 'Generating failed', 'error'],
  [{ state: 'generating' }, 'Generating failed', 'error'],
  [{ state: 'draft', photoIds: [] }, 'No photos left', 'warning'],
  [{ state: 'failed', photoIds: [] }, 'No photos left', 'warning'],
])('labels %j without a running job as "%s"', (changes, label, tone) => {
  expect(getReportWarning(createReport(changes))).toMatchObject({
    label,
    tone,
  });
});

it.each([
  [
    { state: 'draft' },
    'A note, address or photo has changed. This PDF still has the earlier content.',
  ],
  [{ state: 'draft', pdfUri: null }, 'A note, address or photo has changed.'],
  [
    { state: 'failed' },
    'The report couldn’t be generated. This PDF still has the earlier content.',
  ],
  [{ state: 'failed', pdfUri: null }, 'The report couldn’t be generated.'],
  [
    { photoIds: [] },
    'All of its photos were deleted. This PDF still shows them.',
  ],
  [{ photoIds: [], pdfUri: null }, 'All of its photos were deleted.'],
])('describes %j', (changes, expectedDescription) => {
  expect(getReportWarning(createReport(changes)).description).toBe(
    expectedDescription,
  );
});

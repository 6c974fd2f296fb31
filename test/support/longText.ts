function repeatToLength(text, length) {
  return ''.padEnd(length, text);
}

/** Fills every text field to its limit with `text`, and the note with `noteText`. */
function createLongFields(text, noteText = text) {
  return {
    title: repeatToLength(text, 100),
    site: repeatToLength(text, 100),
    companyName: repeatToLength(text, 80),
    inspectorName: repeatToLength(text, 60),
    address: repeatToLength(text, 300),
    note: repeatToLength(noteText, 500),
  };
}

export const LONG_TEXT_CASES = {
  prose: createLongFields(
    'Ballast blocks are seated and the guy wires are tight. ',
  ),
  'W with no spaces': createLongFields('W'),
  CJK: createLongFields('北側の外壁にひび割れを確認'),
  Arabic: createLongFields('يوجد شرخ في جدار مدخل المبنى '),
  Hebrew: createLongFields('נמצא סדק בקיר הצפוני '),
  emoji: createLongFields('🚧🔧'),
  '250 line breaks': createLongFields('W', 'W\n'),
  '8 long lines': createLongFields('W', `${'W'.repeat(62)}\n`),
  '20 lines': createLongFields('W', `${'W\n'.repeat(19)}${'W'.repeat(462)}`),
};

/** Lengths in UTF-16 code units, which is how both Joi and TextInput count. */
export const MAX_TEXT_LENGTHS = {
  inspectorName: 60,
  companyName: 80,
  title: 100,
  site: 100,
  note: 500,
};

export const MAX_REPORT_PHOTO_COUNT = 100;

import {
  LogoRefusedError,
  MissingFileError,
  ReportPhotoMissingError,
  StorageFullError,
  type LogoRefusalReason,
} from 'src/types';
import { formatCount } from 'src/utils/format';
import { MAX_LOGO_MEGABYTES, MAX_LOGO_MEGAPIXELS } from './logo/logoRules';

const LOGO_REFUSAL_MESSAGES: Record<LogoRefusalReason, string> = {
  unsupportedFormat:
    'This file isn’t a PNG or JPEG, whatever its name says. Export the logo as PNG or JPEG and choose it again.',
  empty:
    'This file is empty. Download the logo to this phone again, then choose it.',
  truncated:
    'This file is incomplete. Download or export the logo again, then choose the new copy.',
  unreadable: 'This file couldn’t be read. Choose another copy of the logo.',
  tooManyBytes: `This logo is too large. Choose one under ${MAX_LOGO_MEGABYTES} MB.`,
  tooManyPixels: `This logo has too many pixels. Choose one of up to ${MAX_LOGO_MEGAPIXELS} megapixels.`,
  blank: 'This image is blank. Choose a file that shows your logo.',
};

const FAILURE_MESSAGES = {
  capturePhoto: 'The photo couldn’t be taken. Try again.',
  saveNote: 'Your note isn’t saved yet. Free up some storage, then try again.',
  restampPhotos: 'The stamp couldn’t be drawn. Your photo is safe; try again.',
  retryAddress: 'The address couldn’t be looked up. Try again.',
  sharePhotos: 'Sharing didn’t work. Try again.',
  deletePhotos: 'Deleting didn’t finish. Try again.',
  saveSettings: 'Your settings couldn’t be saved. Try again.',
  importLogo: 'Your photo library couldn’t be opened. Try again.',
  loadLogo: 'Your saved logo couldn’t be opened. Choose it again.',
  saveLogo: 'The logo couldn’t be changed. Try again.',
  generateReport: 'The report couldn’t be generated. Your photos are safe.',
  shareReport: 'The PDF couldn’t be shared. Try again.',
  saveReportPdf: 'The PDF couldn’t be saved. Try again, or use Share.',
  deleteReport: 'The report couldn’t be deleted. Try again.',
  changePermission:
    'Open your phone’s Settings app and find Waystamp to change its permissions.',
};

export type UserAction = keyof typeof FAILURE_MESSAGES;

const MISSING_PHOTO_MESSAGE = 'A photo’s file is missing from this phone.';
const MISSING_PDF_MESSAGE =
  'The PDF is missing from this phone. Regenerate the report.';

const MISSING_FILE_MESSAGES: Partial<Record<UserAction, string>> = {
  restampPhotos: `${MISSING_PHOTO_MESSAGE} It can’t be re-stamped.`,
  sharePhotos: `${MISSING_PHOTO_MESSAGE} It can’t be shared.`,
  shareReport: MISSING_PDF_MESSAGE,
  saveReportPdf: MISSING_PDF_MESSAGE,
};

/** Returns what to tell the user when `action` failed with `error`. */
export function getErrorMessage(action: UserAction, error: unknown): string {
  if (error instanceof StorageFullError) {
    return action === 'capturePhoto'
      ? 'Not enough storage; photo not saved'
      : 'Not enough storage. Free up some space, then try again.';
  }
  if (error instanceof LogoRefusedError) {
    return LOGO_REFUSAL_MESSAGES[error.reason];
  }
  if (error instanceof ReportPhotoMissingError) {
    return `The file of photo ${error.photoNumber} is missing. Remove that photo from the report.`;
  }
  if (error instanceof MissingFileError) {
    return MISSING_FILE_MESSAGES[action] ?? FAILURE_MESSAGES[action];
  }
  return FAILURE_MESSAGES[action];
}

export function describeUnreadableRecords(
  recordCount: number,
  singularNoun: string,
): string {
  return `${formatCount(
    recordCount,
    singularNoun,
  )} can’t be opened by this version of Waystamp. Nothing was deleted; try updating the app.`;
}

import { formatLocationStatus, getCoordinates } from 'src/domain/location/fix';
import type { Photo, StampLine, StampLineKind } from 'src/types';
import {
  collapseWhitespace,
  formatAccuracy,
  formatAltitude,
  formatCoordinates,
  formatDateTime,
  getCaptureTime,
  joinParts,
} from 'src/utils/format';
import type { StampContent } from './stampContent';
import { isolateDirections } from './textDirection';

export type StampChange = 'unstamped' | 'address' | 'note';

function buildDateTimeText(content: StampContent): string {
  const { showDateTime, clock } = content.stampOptions;
  return showDateTime ? formatDateTime(getCaptureTime(content), clock) : '';
}

function buildPositionText(content: StampContent): string {
  const { showCoords, showAltitude, coordFormat } = content.stampOptions;
  const { accuracyM, altitudeM } = content;
  const coordinates = getCoordinates(content);
  return joinParts([
    showCoords && coordinates && formatCoordinates(coordinates, coordFormat),
    showCoords && accuracyM !== null && formatAccuracy(accuracyM),
    showAltitude && altitudeM !== null && `Alt ${formatAltitude(altitudeM)}`,
  ]);
}

function buildAddressText(content: StampContent): string {
  if (!content.stampOptions.showAddress) {
    return '';
  }
  return content.addressState === 'pending'
    ? 'Address pending'
    : content.address ?? '';
}

function buildLocationStatusText(content: StampContent): string {
  const { showCoords, showAddress, showAltitude } = content.stampOptions;
  return showCoords || showAddress || showAltitude
    ? formatLocationStatus(content)
    : '';
}

function buildIdentityText(content: StampContent): string {
  const { showInspector, showCompany } = content.stampOptions;
  // A line break in a pasted name would look like another row of the stamp.
  const names = [
    showInspector ? collapseWhitespace(content.inspectorName) : '',
    showCompany ? collapseWhitespace(content.companyName) : '',
  ];
  return joinParts(isolateDirections(names.filter(name => name !== '')));
}

function buildNoteText(content: StampContent): string {
  // Skia draws no ellipsis when it cuts a paragraph at a line break.
  return content.stampOptions.showNote ? collapseWhitespace(content.note) : '';
}

/** Returns the stamp's rows from top to bottom, without the empty ones. */
export function buildStampLines(content: StampContent): StampLine[] {
  const lines: StampLine[] = [
    { kind: 'dateTime', text: buildDateTimeText(content) },
    { kind: 'position', text: buildPositionText(content) },
    { kind: 'address', text: buildAddressText(content) },
    { kind: 'locationStatus', text: buildLocationStatusText(content) },
    { kind: 'identity', text: buildIdentityText(content) },
    { kind: 'note', text: buildNoteText(content) },
  ];
  return lines.filter(line => line.text !== '');
}

function getLineText(lines: StampLine[], kind: StampLineKind): string {
  return lines.find(line => line.kind === kind)?.text ?? '';
}

/**
 * Returns why `buildStampLines(photo)` differs from the lines last drawn, or null when it does
 * not. Only the address and the note change after capture, so only those rows are built: the
 * Gallery calls this for every photo.
 */
export function getStampChange(photo: Photo): StampChange | null {
  if (photo.stampedLines === null) {
    return 'unstamped';
  }
  if (getLineText(photo.stampedLines, 'address') !== buildAddressText(photo)) {
    return 'address';
  }
  return getLineText(photo.stampedLines, 'note') === buildNoteText(photo)
    ? null
    : 'note';
}

export function isStampOutdated(photo: Photo): boolean {
  return getStampChange(photo) !== null;
}

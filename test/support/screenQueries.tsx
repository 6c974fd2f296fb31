import { screen, within } from '@testing-library/react-native';

export function getTexts(elements) {
  return elements.map(element => element.children.join(''));
}

function getLabels(elements) {
  return elements.map(element => element.props.accessibilityLabel);
}

/** Returns the rows of the one stamp overlay on the visible screen. */
export function getOverlayLines() {
  return getTexts(within(screen.getByTestId('stamp-band')).getAllByText(/./));
}

export function getGridCellLabels() {
  return getLabels(screen.queryAllByTestId('photo-cell'));
}

export function getReportRowLabels() {
  return getLabels(screen.queryAllByLabelText(/^Photo \d+:/));
}

/** Returns the rows last drawn into each stored photo, in capture order. */
export function getStampedLines({ stores }) {
  return stores.photos
    .getAll()
    .map(photo => photo.stampedLines.map(line => line.text));
}

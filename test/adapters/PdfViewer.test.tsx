import { render } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { PdfViewer } from 'src/adapters/PdfViewer';
import type { PdfViewerProps } from 'src/types';

jest.mock('react-native-pdf', () => jest.fn(() => null));

/** Returns the props that the library's view receives. */
function renderViewer(props: Partial<PdfViewerProps> = {}) {
  render(
    <PdfViewer
      uri="file:///1.pdf"
      onLoad={jest.fn()}
      onError={jest.fn()}
      {...props}
    />,
  );
  return jest.requireMock('react-native-pdf').mock.lastCall[0];
}

it('shows the file fitted to the width', () => {
  expect(renderViewer()).toMatchObject({
    source: { uri: 'file:///1.pdf' },
    fitPolicy: 0,
  });
});

it('keeps certificate validation on', () => {
  expect(renderViewer().trustAllCerts).toBe(false);
});

it('passes the background colour, but not the margin, to the library', () => {
  const { style } = renderViewer({
    style: { backgroundColor: '#101010', margin: 16 },
  });

  expect(StyleSheet.flatten(style)).toEqual({
    flex: 1,
    alignSelf: 'stretch',
    backgroundColor: '#101010',
  });
});

it.each([
  ['onLoad', 'onLoadComplete'],
  ['onError', 'onError'],
])("calls %s on the library's %s", (propName, eventName) => {
  const listener = jest.fn();
  const libraryProps = renderViewer({ [propName]: listener });

  libraryProps[eventName]();

  expect(listener).toHaveBeenCalledTimes(1);
});

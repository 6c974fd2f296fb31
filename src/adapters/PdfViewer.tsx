import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from 'src/types';

const FIT_WIDTH_POLICY = 0;

// Replaces the library's "0.00%" download progress, which is meaningless for a local file.
function renderEmptyIndicator(): ReactElement {
  return <View />;
}

export function PdfViewer({
  uri,
  onLoad,
  onError,
  style,
}: PdfViewerProps): ReactElement {
  // The library applies its style to two nested views, which would double any margin.
  // It gets only the colour, because Android draws white behind the pages without one.
  const { backgroundColor } = StyleSheet.flatten([style]);

  return (
    <View style={[styles.fill, style]}>
      <Pdf
        source={{ uri }}
        fitPolicy={FIT_WIDTH_POLICY}
        trustAllCerts={false}
        renderActivityIndicator={renderEmptyIndicator}
        onLoadComplete={onLoad}
        onError={onError}
        style={[styles.fill, { backgroundColor }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The native view has no intrinsic size.
  fill: { flex: 1, alignSelf: 'stretch' },
});

import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadingView, MessageView, TextButton } from 'src/components/common';
import { useAppContext } from 'src/hooks';
import { SPACING, useColors } from 'src/theme';

interface PdfPagesProps {
  uri: string;
}

export default function PdfPages({ uri }: PdfPagesProps): ReactElement {
  const { PdfViewer } = useAppContext().services.views;
  const backgroundColor = useColors().surfaceVariant;
  const [state, setState] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  // The native view reloads its document whenever a prop changes.
  const viewer = useMemo(
    () => (
      <PdfViewer
        uri={uri}
        onLoad={() => setState('loaded')}
        onError={() => setState('failed')}
        style={[styles.viewer, { backgroundColor }]}
      />
    ),
    [PdfViewer, uri, backgroundColor],
  );

  if (state === 'failed') {
    return (
      <MessageView
        icon="eye-off-outline"
        tone="warning"
        title="Can’t show this PDF here"
        message="Try sharing it to another app, or regenerate the report."
      >
        <TextButton label="Try again" onPress={() => setState('loading')} />
      </MessageView>
    );
  }
  return (
    <View style={styles.container}>
      {viewer}
      {state === 'loading' && <LoadingView message="Opening PDF…" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  viewer: { flex: 1, marginHorizontal: SPACING.lg },
});

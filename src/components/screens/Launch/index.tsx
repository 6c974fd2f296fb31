import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { DARK_COLORS, ILLUSTRATIONS } from 'src/theme';

/** Matches the native launch screen, until the start-up work is done. */
export default function Launch(): ReactElement {
  return (
    <View style={styles.screen}>
      <Image
        accessible
        aria-label="Waystamp is starting"
        source={ILLUSTRATIONS.appMark}
        style={styles.mark}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: DARK_COLORS.background,
  },
  mark: { width: 128, height: 128 },
});

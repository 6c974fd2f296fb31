import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { SPACING } from 'src/theme';

/** A screen's padded, scrolling content. It is animated so that a dragged row can scroll it. */
export default function ScrollBody(
  props: ComponentProps<typeof Animated.ScrollView>,
): ReactElement {
  return (
    <Animated.ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});

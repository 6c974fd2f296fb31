import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { DARK_COLORS, DURATIONS_MS } from 'src/theme';

/** Flashes once as it mounts. Under Reduce Motion, Reanimated skips to the end. */
export default function ShutterFlash(): ReactElement {
  const opacity = useSharedValue(0.85);
  useEffect(() => {
    opacity.set(withTiming(0, { duration: DURATIONS_MS.long }));
  }, [opacity]);
  return <Animated.View style={[styles.flash, { opacity }]} />;
}

const styles = StyleSheet.create({
  flash: {
    position: 'absolute',
    inset: 0,
    backgroundColor: DARK_COLORS.background,
    pointerEvents: 'none',
  },
});

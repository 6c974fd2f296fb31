import {
  Children,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from 'src/theme';

interface ButtonRowProps extends PropsWithChildren {
  /** A control that keeps its own width. The children share the rest equally. */
  leading?: ReactNode;
}

export default function ButtonRow({
  leading,
  children,
}: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      {Children.map(children, child => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  cell: { flex: 1 },
});

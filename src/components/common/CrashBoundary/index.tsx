import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useColors } from 'src/theme';
import type { Logger } from 'src/types';
import Button from '../Button';
import MessageView from '../MessageView';

interface CrashBoundaryProps extends PropsWithChildren {
  logger: Logger;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

function CrashMessage({ onRestart }: { onRestart: () => void }): ReactElement {
  const colors = useColors();
  return (
    <SafeAreaView
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <MessageView
        icon="alert-circle-outline"
        tone="error"
        title="Something went wrong"
        message="Your photos and reports are safe on this phone."
      >
        <Button
          label="Back to camera"
          icon="camera-outline"
          size="inline"
          onPress={onRestart}
        />
      </MessageView>
    </SafeAreaView>
  );
}

/** Catches a rendering error. Restarting mounts the children again, so navigation starts at its root. */
export default class CrashBoundary extends Component<
  CrashBoundaryProps,
  CrashBoundaryState
> {
  state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.logger.logError('A screen failed to render', error);
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashMessage onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

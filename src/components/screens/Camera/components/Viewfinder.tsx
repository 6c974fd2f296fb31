import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, LoadingView, MessageView } from 'src/components/common';
import { useAppContext } from 'src/hooks';
import { DARK_COLORS } from 'src/theme';
import type { CameraPosition, CameraStatus, Size, UiRotation } from 'src/types';
import LiveStamp from './LiveStamp';
import ShutterFlash from './ShutterFlash';
import ViewfinderWarnings from './ViewfinderWarnings';

const STATE_MESSAGES: Partial<
  Record<CameraStatus['state'], { title: string; message: string }>
> = {
  unavailable: {
    title: 'No camera found',
    message: 'Try the other camera. Your photos and reports are still here.',
  },
  interrupted: {
    title: 'The camera is paused',
    message: 'Another app or a call is using it. It resumes when it is free.',
  },
  error: {
    title: 'The camera stopped',
    message: 'Close other apps that use the camera, then try again.',
  },
};

interface ViewfinderProps {
  size: Size;
  position: CameraPosition;
  status: CameraStatus;
  isVisible: boolean;
  isSaving: boolean;
  errorMessage: string | null;
  onStatusChange: (status: CameraStatus) => void;
}

/** Whatever ticks is a sibling of the camera view, which therefore does not render each second. */
export default function Viewfinder({
  size,
  position,
  status,
  isVisible,
  isSaving,
  errorMessage,
  onStatusChange,
}: ViewfinderProps): ReactElement {
  const { CameraPreview } = useAppContext().services.views;
  const [rotationDegrees, setRotationDegrees] = useState<UiRotation>(0);
  const [retryCount, setRetryCount] = useState(0);
  const stateMessage = STATE_MESSAGES[status.state];

  return (
    <>
      <CameraPreview
        key={retryCount}
        position={position}
        isActive={isVisible}
        onStatusChange={onStatusChange}
        onRotationChange={setRotationDegrees}
        style={StyleSheet.absoluteFill}
      />
      {stateMessage ? (
        <View style={styles.stateMessage}>
          <MessageView
            icon="camera-off-outline"
            tone="warning"
            {...stateMessage}
          >
            <Button
              label="Try again"
              icon="refresh"
              size="inline"
              onPress={() => setRetryCount(retryCount + 1)}
            />
          </MessageView>
        </View>
      ) : (
        <>
          <LiveStamp
            frameSize={size}
            rotationDegrees={rotationDegrees}
            isVisible={isVisible}
          />
          <ViewfinderWarnings
            frameSize={size}
            isVisible={isVisible}
            errorMessage={errorMessage}
          />
        </>
      )}
      {isSaving && <ShutterFlash />}
      {isSaving && <LoadingView message="Saving photo…" />}
    </>
  );
}

const styles = StyleSheet.create({
  stateMessage: { flex: 1, backgroundColor: DARK_COLORS.surface },
});

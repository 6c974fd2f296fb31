import type { ReactElement } from 'react';
import { Button, MessageView, TextButton } from 'src/components/common';
import { usePermissions } from 'src/hooks';

export default function CameraPermissionMessage(): ReactElement {
  const { statuses, requestAccess, openSettings } = usePermissions();
  return (
    <MessageView
      icon="camera-off-outline"
      title="Camera access is off"
      message="Waystamp needs the camera to take your site photos. They stay on this phone."
    >
      {statuses.camera === 'denied' ? (
        <>
          <Button label="Open settings" size="inline" onPress={openSettings} />
          <TextButton
            label="Ask again"
            onPress={() => requestAccess('camera')}
          />
        </>
      ) : (
        <Button
          label="Allow camera"
          size="inline"
          onPress={() => requestAccess('camera')}
        />
      )}
    </MessageView>
  );
}

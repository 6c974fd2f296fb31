import { createRef } from 'react';
import type { ComponentType, ReactElement } from 'react';
import type { Camera, CameraPreviewProps, Logger } from 'src/types';
import { CameraSession } from './CameraSession';

interface CameraAdapter {
  camera: Camera;
  CameraPreview: ComponentType<CameraPreviewProps>;
}

/** `camera` captures through the mounted `CameraPreview`, of which there is at most one. */
export function createCamera(logger: Logger): CameraAdapter {
  const sessionRef = createRef<Camera>();

  function CameraPreview(props: CameraPreviewProps): ReactElement {
    // A session that switches cameras does not reliably repeat its start and interruption
    // events, so the key gives each position a new one.
    return (
      <CameraSession
        key={props.position}
        ref={sessionRef}
        logger={logger}
        {...props}
      />
    );
  }

  return {
    CameraPreview,
    camera: {
      async takePhoto(flashMode) {
        if (sessionRef.current === null) {
          throw new Error('takePhoto requires a mounted CameraPreview');
        }
        return sessionRef.current.takePhoto(flashMode);
      },
    },
  };
}

import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { ReactElement, Ref } from 'react';
import { Platform, View } from 'react-native';
import {
  Camera as CameraView,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { PhotoOutputOptions } from 'react-native-vision-camera';
import type { Camera, CameraPreviewProps, FlashMode, Logger } from 'src/types';
import { convertUiRotation } from './uiRotation';
import { useDeviceLookup } from './useDeviceLookup';
import { useSessionState } from './useSessionState';

const PHOTO_OUTPUT_OPTIONS: PhotoOutputOptions = {
  // The default is HEIC on iOS, which Skia cannot decode.
  containerFormat: 'jpeg',
  quality: 0.9,
  targetResolution: CommonResolutions.UHD_4_3,
  qualityPrioritization: 'balanced',
};

interface CameraSessionProps extends CameraPreviewProps {
  ref: Ref<Camera>;
  logger: Logger;
}

/** The preview and the photo output of one camera. `position` must not change while it is mounted. */
export function CameraSession({
  ref,
  logger,
  position,
  isActive,
  onStatusChange,
  onRotationChange,
  style,
}: CameraSessionProps): ReactElement {
  const photoOutput = usePhotoOutput(PHOTO_OUTPUT_OPTIONS);
  const lookup = useDeviceLookup(position, logger);
  const session = useSessionState(isActive, logger);
  const state = lookup.state === 'found' ? session.state : lookup.state;
  const hasFlash = lookup.device?.hasFlash ?? false;

  async function takePhoto(flashMode: FlashMode): Promise<string> {
    // On iOS, a capture on an inactive connection raises a native exception.
    if (state !== 'ready') {
      throw new Error(`Camera state must be "ready", received "${state}"`);
    }
    const { filePath } = await photoOutput.capturePhotoToFile(
      {
        flashMode: hasFlash ? flashMode : 'off',
        // Android would play the sound in silent mode too. It still plays where the law requires it.
        enableShutterSound: Platform.OS === 'ios',
      },
      {},
    );
    return filePath;
  }
  useImperativeHandle(ref, () => ({ takePhoto }));

  const reportStatus = useEffectEvent(onStatusChange);
  useEffect(() => {
    reportStatus({ state, hasFlash });
  }, [state, hasFlash]);

  if (lookup.state !== 'found') {
    return <View style={style} />;
  }
  return (
    <CameraView
      device={lookup.device}
      outputs={[photoOutput]}
      isActive={isActive}
      orientationSource="device"
      mirrorMode="off"
      resizeMode="contain"
      // Android's default SurfaceView supports neither transforms nor view layering.
      implementationMode="compatible"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onUIRotationChanged={degrees =>
        onRotationChange(convertUiRotation(degrees))
      }
      {...session.listeners}
      style={style}
    />
  );
}

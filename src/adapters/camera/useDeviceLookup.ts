import { useEffect, useState } from 'react';
import { VisionCamera } from 'react-native-vision-camera';
import type { CameraDevice } from 'react-native-vision-camera';
import type { CameraPosition, Logger } from 'src/types';

type DeviceLookup =
  | { state: 'found'; device: CameraDevice }
  | { state: 'starting' | 'unavailable' | 'error'; device?: undefined };

async function findDevice(position: CameraPosition): Promise<DeviceLookup> {
  const deviceFactory = await VisionCamera.createDeviceFactory();
  const device = deviceFactory.getDefaultCamera(position);
  return device ? { state: 'found', device } : { state: 'unavailable' };
}

/** Unlike the library's `useCameraDevice`, this tells "still loading" from "no such camera". */
export function useDeviceLookup(
  position: CameraPosition,
  logger: Logger,
): DeviceLookup {
  const [lookup, setLookup] = useState<DeviceLookup>({ state: 'starting' });

  useEffect(() => {
    findDevice(position).then(setLookup, error => {
      logger.logError(`Failed to look up the ${position} camera`, error);
      setLookup({ state: 'error' });
    });
  }, [position, logger]);

  return lookup;
}

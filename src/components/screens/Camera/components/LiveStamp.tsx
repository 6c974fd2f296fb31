import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { StampOverlay } from 'src/components/common';
import { getOverlayAddress } from 'src/domain/location/address';
import { buildStampLines } from 'src/domain/stamp/stampLines';
import { useAppContext, useSavedLogo } from 'src/hooks';
import { refreshOverlayAddress } from 'src/operations/address/refreshOverlayAddress';
import { snapshotStampContent } from 'src/operations/photos/snapshotStampContent';
import type { Size, UiRotation } from 'src/types';
import { useLocationSnapshot } from '../useLocationSnapshot';

interface LiveStampProps {
  frameSize: Size;
  rotationDegrees: UiRotation;
  isVisible: boolean;
}

/** Shows the stamp that a shutter press would draw now, turned the way that the phone is held. */
export default function LiveStamp({
  frameSize,
  rotationDegrees,
  isVisible,
}: LiveStampProps): ReactElement {
  const context = useAppContext();
  const logo = useSavedLogo();
  const { fix, nowMs } = useLocationSnapshot(isVisible);
  const lastAddress = useStore(
    context.stores.overlayAddress,
    state => state.lastAddress,
  );

  useEffect(() => {
    if (isVisible) {
      refreshOverlayAddress(context);
    }
  }, [context, isVisible, fix, nowMs]);

  const content = snapshotStampContent(context);
  const address =
    content.addressState === 'pending'
      ? getOverlayAddress(lastAddress, fix)
      : null;
  const lines = buildStampLines(
    address === null
      ? content
      : { ...content, address, addressState: 'resolved' },
  );
  const photoSize =
    rotationDegrees % 180 === 0
      ? frameSize
      : { width: frameSize.height, height: frameSize.width };

  return (
    <View style={styles.container}>
      <View
        testID="live-stamp"
        style={[
          photoSize,
          { transform: [{ rotate: `${rotationDegrees}deg` }] },
        ]}
      >
        <StampOverlay
          lines={lines}
          logo={content.stampOptions.showLogo ? logo : null}
          photoSize={photoSize}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

import { getCacheKey } from 'src/domain/location/address';
import { getCoordinates } from 'src/domain/location/fix';
import type { AppContext } from '../appContext';
import { snapshotStampContent } from '../photos/snapshotStampContent';

const MIN_REQUEST_INTERVAL_MS = 10_000;

/** Looks up the current position for the live overlay, at most once in 10 s. Call it only while the Camera is visible. */
export async function refreshOverlayAddress(
  context: AppContext,
): Promise<void> {
  const { overlayAddress } = context.stores;
  const content = snapshotStampContent(context);
  const coordinates = getCoordinates(content);
  const nowMs = context.services.clock.getNowMs();
  const elapsedMs = Math.abs(nowMs - overlayAddress.getState().lastRequestMs);
  if (
    content.addressState !== 'pending' ||
    coordinates === null ||
    elapsedMs < MIN_REQUEST_INTERVAL_MS
  ) {
    return;
  }

  overlayAddress.setState({ lastRequestMs: nowMs });
  const result = await context.addressLookup.lookUpAddress(
    getCacheKey(coordinates),
  );
  if (result.status === 'resolved') {
    overlayAddress.setState({
      lastAddress: { ...coordinates, address: result.address },
    });
  }
}

import {
  createStampContent,
  type StampContent,
} from 'src/domain/stamp/stampContent';
import type { AppContext } from '../appContext';
import { getLocalTime } from '../time';

export function snapshotStampContent({
  services,
  stores,
}: AppContext): StampContent {
  return createStampContent({
    settings: stores.settings.get(),
    fix: stores.location.getState().fix,
    time: getLocalTime(services.clock),
    hasGeocoder: services.geocoder !== null,
  });
}

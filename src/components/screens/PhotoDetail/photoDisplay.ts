import type { IconName } from 'src/components/common';
import { formatLocationStatus, getCoordinates } from 'src/domain/location/fix';
import type { StampChange } from 'src/domain/stamp/stampLines';
import type { Photo } from 'src/types';
import {
  formatAccuracy,
  formatAltitude,
  formatCoordinates,
  formatDateTime,
  getCaptureTime,
  joinParts,
} from 'src/utils/format';

const NO_BREAK_SPACE = '\u00A0';

export interface MetadataRow {
  icon: IconName;
  label: string;
  value: string;
  isWarning?: boolean;
}

function describeCoordinates(photo: Photo): string {
  const coordinates = getCoordinates(photo);
  return joinParts([
    coordinates &&
      formatCoordinates(coordinates, photo.stampOptions.coordFormat),
    photo.accuracyM !== null &&
      formatAccuracy(photo.accuracyM).replace(' ', NO_BREAK_SPACE),
  ]);
}

function describeAddress({ address, addressState }: Photo): string {
  const descriptions = {
    none: '',
    pending: 'Address pending. Waystamp will try again.',
    resolved: address ?? '',
    failed: 'Not found',
  };
  return descriptions[addressState];
}

/** Lists all that is recorded about a photo, whether or not its stamp shows it. */
export function buildMetadataRows(photo: Photo): MetadataRow[] {
  const rows: MetadataRow[] = [
    {
      icon: 'clock-outline',
      label: 'Date and time',
      value: formatDateTime(getCaptureTime(photo), photo.stampOptions.clock),
    },
    {
      icon: 'map-marker-alert-outline',
      label: 'Location status',
      value: formatLocationStatus(photo),
      isWarning: true,
    },
    {
      icon: 'crosshairs-gps',
      label: 'Coordinates',
      value: describeCoordinates(photo),
    },
    {
      icon: 'map-marker-outline',
      label: 'Address',
      value: describeAddress(photo),
      isWarning: photo.addressState !== 'resolved',
    },
    {
      icon: 'image-filter-hdr',
      label: 'Altitude',
      value: photo.altitudeM === null ? '' : formatAltitude(photo.altitudeM),
    },
    { icon: 'account-outline', label: 'Inspector', value: photo.inspectorName },
    { icon: 'domain', label: 'Company', value: photo.companyName },
    {
      icon: 'image-outline',
      label: 'Original size',
      value: `${photo.width} × ${photo.height} px`,
    },
  ];
  return rows.filter(row => row.value !== '');
}

export function describeStampChange(
  change: StampChange,
  photo: Photo,
): { icon: IconName; message: string } {
  if (change === 'address' && photo.addressState === 'resolved') {
    return {
      icon: 'map-marker-check-outline',
      message: 'Address found for this photo.',
    };
  }
  const messages = {
    unstamped: 'Saved, but not stamped yet.',
    address: 'The stamp is out of date.',
    note: 'The note has changed.',
  };
  return { icon: 'stamper', message: messages[change] };
}

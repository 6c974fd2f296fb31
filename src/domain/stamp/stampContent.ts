import { isAccurateEnoughForAddress } from 'src/domain/location/address';
import { getFixAgeS, type PhotoLocation } from 'src/domain/location/fix';
import type { LocationFix, Photo, Settings, StampOptions } from 'src/types';
import type { ZonedTime } from 'src/utils/format';

/** The fields of a photo that decide what its stamp says. */
export type StampContent = PhotoLocation &
  Pick<
    Photo,
    | 'capturedAt'
    | 'tzOffsetMin'
    | 'address'
    | 'addressState'
    | 'note'
    | 'inspectorName'
    | 'companyName'
    | 'logoUri'
    | 'stampOptions'
  >;

interface StampSources {
  settings: Settings;
  fix: LocationFix | null;
  time: ZonedTime;
  hasGeocoder: boolean;
}

export function pickStampOptions(options: StampOptions): StampOptions {
  return {
    showDateTime: options.showDateTime,
    showCoords: options.showCoords,
    showAddress: options.showAddress,
    showAltitude: options.showAltitude,
    showInspector: options.showInspector,
    showCompany: options.showCompany,
    showLogo: options.showLogo,
    showNote: options.showNote,
    coordFormat: options.coordFormat,
    clock: options.clock,
  };
}

/** Snapshots the profile, the fix and the time, as a shutter press at `time` would. */
export function createStampContent({
  settings,
  fix,
  time,
  hasGeocoder,
}: StampSources): StampContent {
  const shouldLookUpAddress =
    hasGeocoder &&
    settings.showAddress &&
    fix !== null &&
    isAccurateEnoughForAddress(fix);
  return {
    capturedAt: new Date(time.timeMs).toISOString(),
    tzOffsetMin: time.offsetMin,
    lat: fix?.lat ?? null,
    lon: fix?.lon ?? null,
    accuracyM: fix?.accuracyM ?? null,
    altitudeM: fix?.altitudeM ?? null,
    fixAgeS: fix && getFixAgeS(fix, time.timeMs),
    isLocationMocked: fix?.isMocked ?? false,
    address: null,
    addressState: shouldLookUpAddress ? 'pending' : 'none',
    note: '',
    inspectorName: settings.inspectorName,
    companyName: settings.companyName,
    logoUri: settings.logoUri,
    stampOptions: pickStampOptions(settings),
  };
}

import {
  createStampRenderer,
  type StampRenderer,
} from 'src/imaging/stamp/stampRenderer';
import { createStores, type Stores } from 'src/store';
import type { Services } from 'src/types';
import {
  createAddressLookup,
  type AddressLookup,
} from './address/addressLookup';
import { createSerialQueue, type SerialQueue } from './jobs/serialQueue';
import { createSingleFlight, type SingleFlight } from './jobs/singleFlight';

/** All of the app's mutable state. Every operation takes it as its first parameter. */
export interface AppContext {
  services: Services;
  stores: Stores;
  addressLookup: AddressLookup;
  stampRenderer: StampRenderer;
  /** Runs every job that reads, replaces or removes a photo's files, so no file vanishes during a job. */
  photoQueue: SerialQueue;
  /** Runs report generations, because the PDF writer cannot overlap calls. */
  reportQueue: SerialQueue;
  singleFlight: SingleFlight;
  /** The clean-up after the previous process, once it has started. */
  recovery: Promise<void> | null;
}

export function createAppContext(services: Services): AppContext {
  const stores = createStores(services.keyValueStorage, services.regionCode);
  return {
    services,
    stores,
    addressLookup: createAddressLookup(services, stores.geocodeCache),
    stampRenderer: createStampRenderer(services),
    photoQueue: createSerialQueue(),
    reportQueue: createSerialQueue(),
    singleFlight: createSingleFlight(),
    recovery: null,
  };
}

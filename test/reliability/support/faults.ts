import { StorageFullError } from 'src/types';
import { createFakeDisk } from '../../../dev/fakes/disk';
import { launchAppFromDisk } from '../../support/seededApp';

/** Only removing a file still works: MMKV appends to its file even to remove a key, and names no cause. */
function failOnFullDisk(disk, { kind, target }, fileWriteError) {
  disk.freeBytes = 0;
  if (!target.startsWith('/')) {
    throw new Error(`Failed to ${kind} key: key=${target}`);
  }
  if (kind === 'write') {
    throw fileWriteError;
  }
}

// `apply` runs before the chosen change and before every later one.
export const FULL_DISK = {
  name: 'a full disk',
  apply: (disk, change) =>
    failOnFullDisk(disk, change, new StorageFullError('ENOSPC')),
};

export const UNIDENTIFIED_FULL_DISK = {
  name: 'a full disk that iOS reports as ENOENT',
  apply: (disk, change) => failOnFullDisk(disk, change, new Error('ENOENT')),
};

export const TRANSIENT_ERROR = {
  name: 'one I/O error',
  apply(_disk, _change, isFirstChange) {
    if (isFirstChange) {
      throw new Error('EIO');
    }
  },
};

export const KILLED_PROCESS = {
  name: 'a killed process',
  isFatal: true,
  apply() {
    throw new Error('SIGKILL');
  },
};

function snapshotState({ services, stores }) {
  return {
    disk: createFakeDisk(services.disk),
    shownPhotos: stores.photos.getAll(),
  };
}

/** Resolves with null when `runOperation` makes no change at `faultIndex`. */
async function runWithFault(seed, runOperation, fault, faultIndex) {
  const disk = createFakeDisk(seed.disk);
  const runningApp = await launchAppFromDisk(disk);
  let changeCount = 0;
  let faultPoint = null;
  let stateAtFault = null;
  let error = null;

  disk.beforeChange = change => {
    const changeIndex = changeCount++;
    if (changeIndex === faultIndex) {
      faultPoint = `change ${faultIndex}: ${change.kind} ${change.target}`;
      stateAtFault = snapshotState(runningApp);
    }
    if (changeIndex >= faultIndex) {
      fault.apply(disk, change, changeIndex === faultIndex);
    }
  };
  try {
    await runOperation(runningApp, seed);
  } catch (operationError) {
    if (faultPoint === null) {
      throw operationError;
    }
    error = operationError;
  }
  if (faultPoint === null) {
    return null;
  }

  // A killed process runs no error handler, so its disk is the one at the fault.
  const state = fault.isFatal ? stateAtFault : snapshotState(runningApp);
  return {
    faultPoint,
    error,
    shownPhotos: state.shownPhotos,
    runningApp,
    restartedApp: await launchAppFromDisk(state.disk),
  };
}

/** Runs the operation once for each of its file and record changes, with `fault` at that change. */
export async function collectOutcomes(seed, runOperation, fault) {
  const outcomes = [];
  let outcome = await runWithFault(seed, runOperation, fault, 0);
  if (outcome === null) {
    throw new Error('runOperation must change the disk');
  }
  while (outcome !== null) {
    outcomes.push(outcome);
    outcome = await runWithFault(seed, runOperation, fault, outcomes.length);
  }
  return outcomes;
}

/** Returns what `listViolations` finds in each outcome, beside the change that failed. */
export function findViolations(outcomes, listViolations) {
  return outcomes.flatMap(outcome =>
    listViolations(outcome).map(violation => ({
      faultPoint: outcome.faultPoint,
      violation,
    })),
  );
}

import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SelectionState {
  isActive: boolean;
  photoIds: ReadonlySet<string>;
  /** The search text. Photos stay selected while it hides them. */
  query: string;
}

/** A store rather than React state, so that selecting a photo renders only that photo's cell. */
export type SelectionStore = StoreApi<SelectionState>;

export function createSelectionStore(isActive: boolean): SelectionStore {
  return createStore<SelectionState>(() => ({
    isActive,
    photoIds: new Set(),
    query: '',
  }));
}

export function hasAllPhotos(
  state: SelectionState,
  photoIds: string[],
): boolean {
  return photoIds.every(photoId => state.photoIds.has(photoId));
}

/** Selects `photoIds`, or deselects them when all of them are selected. */
export function togglePhotos(
  selection: SelectionStore,
  photoIds: string[],
): void {
  const state = selection.getState();
  const selectedIds = new Set(state.photoIds);
  if (hasAllPhotos(state, photoIds)) {
    photoIds.forEach(photoId => selectedIds.delete(photoId));
  } else {
    photoIds.forEach(photoId => selectedIds.add(photoId));
  }
  selection.setState({ isActive: true, photoIds: selectedIds });
}

export function endSelection(selection: SelectionStore): void {
  selection.setState({ isActive: false, photoIds: new Set() });
}

export interface JobProgress {
  phase: 'restamping' | 'preparing' | 'printing';
  /** Photos that are finished in this phase. */
  completedCount: number;
  totalCount: number;
}

export interface JobOptions {
  /** Aborting it makes the job reject with CancelledError. */
  signal?: AbortSignal;
  onProgress?: (progress: JobProgress) => void;
}

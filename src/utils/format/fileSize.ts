/** `340 kB` or `2.4 MB`, in the decimal units that mail services use. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.round(sizeBytes / 1000);
  return kilobytes < 1000
    ? `${kilobytes} kB`
    : `${(kilobytes / 1000).toFixed(1)} MB`;
}

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

/** Returns "240 KB" or "1.5 MB", in the decimal units that phones use for storage. */
export function formatFileSize(byteCount) {
  if (byteCount < MEGABYTE) return `${Math.ceil(byteCount / KILOBYTE)} KB`;
  return `${(byteCount / MEGABYTE).toFixed(1)} MB`;
}

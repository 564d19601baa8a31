export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 100 * MEGABYTE;

// File systems allow 255 bytes, and a Thai character takes three.
const MAX_FILE_NAME_LENGTH = 80;

export const toSafeFileName = (name: string) =>
  name
    .replace(/[\\/:*?"<>|%#[\]{}^`\r\n]/g, '-')
    .slice(-MAX_FILE_NAME_LENGTH)
    .replace(/^\.+/, '-');

export const formatFileSize = (sizeBytes: number) =>
  sizeBytes < MEGABYTE
    ? `${Math.max(1, Math.round(sizeBytes / 1024))} KB`
    : `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;

export const getFileExtension = (name: string) => /\.(\w+)$/.exec(name)?.[1]?.toUpperCase();

/**
 * A file in the app's document directory. `path` is relative to that directory, because its
 * absolute location changes when iOS updates the app. It is safe to store.
 */
export interface LocalFile {
  path: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

/** A file that a system picker or the printer returned, in a temporary location. */
export interface TemporaryFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

interface TransferRequest extends TransferOptions {
  url: string;
  headers: Record<string, string>;
}

export interface UploadRequest extends TransferRequest {
  file: LocalFile;
  fields: Record<string, string>;
}

export interface DownloadRequest extends TransferRequest {
  path: string;
}

export interface FileStore {
  importFile(source: TemporaryFile, path: string): Promise<void>;
  writeFile(path: string, content: string, encoding: 'utf8' | 'base64'): Promise<void>;
  readText(path: string): Promise<string>;
  /** Resolves to null when the file does not exist. */
  getSize(path: string): Promise<number | null>;
  getUri(path: string): Promise<string>;
  deleteDirectory(path: string): Promise<void>;
  /** Deletes what the pickers and the printer have left in the cache. */
  deleteTemporaryFiles(): Promise<void>;
  /** Sends the multipart field `file`. Resolves with any HTTP status. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Rejects on a status other than 2xx, and leaves no partial file at `path`. */
  downloadFile(request: DownloadRequest): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  readAssetAsBase64(assetModule: number): Promise<string>;
}

/** Each method resolves to an empty list when the user cancels. */
export interface FilePicker {
  pickDocuments(options: { mimes?: string[]; isMultiple: boolean }): Promise<TemporaryFile[]>;
  /** Resolves to images of at most 2,000 pixels a side. A PNG stays one, and the rest become JPEGs. */
  pickPhotos(options: { isMultiple: boolean }): Promise<TemporaryFile[]>;
  /** Resolves to at most one video of the photo library. */
  pickVideo(): Promise<TemporaryFile[]>;
  takePhoto(): Promise<TemporaryFile[] | 'permissionDenied'>;
}

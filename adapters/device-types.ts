/** A file on this device. `uri` is valid as an image source until the file is deleted. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** Keys match `[\w.-]+` and values stay under 2,048 bytes. On iOS they can outlive a reinstall. */
export interface SecureStoreAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Android allows about 2 MB per value and 6 MB in total. */
export interface StorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface FilesAdapter {
  /** Copies a file to durable storage. Store `fileName`: the URI changes between launches. */
  persistFile(sourceUri: string, fileName: string): Promise<void>;
  /** Resolves to null when no persisted file has this name. */
  getPersistedFileUri(fileName: string): Promise<string | null>;
  /** Does nothing when no persisted file has this name. */
  deletePersistedFile(fileName: string): Promise<void>;
  /** Writes to the purgeable cache and replaces a file of the same name. Text is UTF-8. */
  writeTemporaryFile(
    name: string,
    mimeType: string,
    content: string | Uint8Array<ArrayBuffer>,
  ): Promise<LocalFile>;
  deleteTemporaryFiles(): Promise<void>;
  getByteCount(uri: string): Promise<number>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** `assetModule` is the value of an imported asset, such as a font file. */
  readAssetBase64(assetModule: number): Promise<string>;
  appendToFormData(formData: FormData, fieldName: string, file: LocalFile): Promise<void>;
}

export type BiometricKind = "faceId" | "touchId" | "face" | "fingerprint";

export type BiometricResult = "success" | "failed" | "cancelled" | "lockedOut" | "unavailable";

export interface BiometricsAdapter {
  /** Resolves to null when the device has no sensor or nobody is enrolled. */
  getEnrolledKind(): Promise<BiometricKind | null>;
  authenticate(promptMessage: string): Promise<BiometricResult>;
}

export interface CameraAdapter {
  /** Shows the system prompt if it may still be shown, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
}

export interface GalleryAdapter {
  /** Resolves to files in the purgeable cache, possibly HEIC, or to none when the user cancels. */
  pickImages(maximumCount: number): Promise<LocalFile[]>;
  /** The selection that was in progress when Android killed the app's activity. */
  getPendingImages(): Promise<LocalFile[]>;
}

export interface ImageResizeOptions {
  /** In pixels. A smaller image keeps its size. */
  maximumEdgeLength: number;
  format: "jpeg" | "png";
  /** From 0 to 1; applies to JPEG only. */
  quality?: number;
}

export interface ImagesAdapter {
  /** Writes the result to the purgeable cache. Rejects when `uri` is not a readable image. */
  resizeImage(uri: string, options: ImageResizeOptions): Promise<LocalFile>;
}

export interface DocumentPickerAdapter {
  /** Resolves to a copy in the purgeable cache, or to null when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<LocalFile | null>;
}

export interface PdfOptions {
  html: string;
  fileName: string;
  /** In points (1/72 inch). The page has no margins; the HTML draws its own. */
  pageSize: { width: number; height: number };
}

export interface PrintAdapter {
  createPdf(options: PdfOptions): Promise<LocalFile>;
  /** Opens the print dialog. Resolves when the user cancels, too. */
  printPdf(file: LocalFile): Promise<void>;
}

export interface ShareAdapter {
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface MailDraft {
  recipients: string[];
  subject: string;
  body: string;
  attachments: LocalFile[];
}

/** Android does not report the outcome, so its result is always "unknown". */
export type MailResult = "sent" | "notSent" | "unknown";

export interface MailAdapter {
  isAvailable(): Promise<boolean>;
  composeMail(draft: MailDraft): Promise<MailResult>;
}

export interface NetworkAdapter {
  isConnected(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export type HapticKind = "selection" | "success" | "warning" | "error";

export interface HapticsAdapter {
  playHaptic(kind: HapticKind): void;
}

export interface ClipboardAdapter {
  copyText(text: string): Promise<void>;
}

export interface DeviceAdapter {
  name: string;
  platform: string;
  /** A UUIDv7: ids sort by creation time. */
  generateId(): string;
  /** 32 cryptographically random bytes as hexadecimal digits. */
  generateSecret(): string;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

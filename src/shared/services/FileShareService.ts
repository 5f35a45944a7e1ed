export interface SharedFile {
  /** With its extension. */
  name: string;
  /** Without parameters, such as `text/csv`. */
  mimeType: string;
  content: Blob;
}

export interface FileShareService {
  /** Opens the share sheet. It also resolves when the user dismisses the sheet. */
  shareFile(file: SharedFile): Promise<void>;
}

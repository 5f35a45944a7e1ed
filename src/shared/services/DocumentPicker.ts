export interface PickedDocument {
  name: string;
  /** Null if the document's provider does not report a size. */
  sizeBytes: number | null;
  /** Appends the document's file to a multipart form. */
  appendTo(form: FormData, fieldName: string): void;
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels, and rejects if the file cannot be read. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
}

export interface TextSharing {
  /** Opens the share sheet with `text`. It also resolves if the user dismisses the sheet. */
  shareText(text: string): Promise<void>;
}

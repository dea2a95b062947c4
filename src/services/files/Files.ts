export interface TextFile {
  /** ASCII, since share targets mangle other names. */
  name: string;
  mimeType: string;
  /** Written as UTF-8, with any leading BOM kept. */
  text: string;
}

export interface PickedFile {
  /** Known before reading, so that a huge file can be refused. */
  bytes: number;
  readText(): Promise<string>;
}

export interface Files {
  /**
   * Opens the share sheet. Resolves true only if the file is known to be shared.
   * Android may not know, so never tell the user that a share was cancelled.
   */
  share(file: TextFile): Promise<boolean>;
  /** Resolves null if the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Deletes the temporary copies that sharing and picking leave. */
  clear(): Promise<void>;
}

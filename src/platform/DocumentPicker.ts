export interface PickedDocument {
  /** Absolute path of a temporary copy, which the caller removes. */
  path: string;
  fileName: string;
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Copies `path`, under its file name, to a location the user chooses. False if cancelled. */
  saveDocument(path: string, mimeType: string): Promise<boolean>;
}

export interface PickedFile {
  name: string;
  /** In bytes. Known before the file is read, so that an oversized one is refused at once. */
  size: number;
  /** Decodes the file, without its byte order mark. Resolves to null if it is not valid UTF-8. */
  readText(): Promise<string | null>;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface TextFile {
  /** A file name with its extension and no directory. */
  name: string;
  /** Concatenated and encoded as UTF-8. A large file is never held as one string. */
  chunks: readonly string[];
}

export interface FileSharer {
  /** Opens the share sheet. Resolves to false if the user dismisses it. */
  shareTextFile(file: TextFile): Promise<boolean>;
}

/** In points. */
export interface PageSize {
  width: number;
  height: number;
}

export interface PrintableDocument {
  /** A valid file name, without an extension. */
  fileName: string;
  /** Lays out its own pages and margins, so it must be printed with no margins. */
  html: string;
  pageSize: PageSize;
}

export interface PdfSharer {
  /** Prints `document` to a PDF and opens the share sheet. Dismissing the sheet is not an error. */
  sharePdf(document: PrintableDocument): Promise<void>;
}

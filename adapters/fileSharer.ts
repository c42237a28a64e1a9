export interface OutgoingFile {
  source: { uri: string } | { bytes: Uint8Array };
  /** The name that the receiving app shows, with its extension. The adapter sanitizes it. */
  fileName: string;
  mimeType: string;
}

export interface FileSharer {
  shareFile(file: OutgoingFile): Promise<void>;
  /** Hands the file to a viewer app. */
  openFile(file: OutgoingFile): Promise<void>;
  /** Prints an HTML document to an A4 PDF and shares it. */
  shareHtmlAsPdf(html: string, fileName: string): Promise<void>;
}

export interface ImageConverter {
  /**
   * Writes the image as a temporary, upright JPEG without metadata, scaled down to at most `maxPixelCount` pixels,
   * and resolves with its URI. Rejects when the image cannot be decoded.
   */
  convertToJpeg(uri: string, maxPixelCount: number): Promise<string>;
  /** Returns the image as a JPEG data URI. The iOS print renderer cannot load file URIs. */
  convertToDataUri(uri: string, maxPixelCount: number): Promise<string>;
}

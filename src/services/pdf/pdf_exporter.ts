/** In points. */
export interface PaperSize {
  width: number
  height: number
}

export const PAGE_MARGIN = 36

export interface PdfRequest {
  html: string
  /** A safe name that ends in `.pdf`. The recipient sees it. */
  fileName: string
  paperSize: PaperSize
}

export interface PdfExporter {
  /** Returns the URI of a new file, and deletes the earlier exports. */
  createPdf(request: PdfRequest): Promise<string>
  /** Resolves when the share sheet closes, whether or not the file was sent. */
  sharePdf(uri: string): Promise<void>
}

export interface PdfViewerProps {
  uri: string
  label: string
  onError: () => void
}

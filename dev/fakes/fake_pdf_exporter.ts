import type {
  PdfExporter,
  PdfRequest
} from '../../src/services/pdf/pdf_exporter'

/** Keeps each request under its URI, for a stand-in viewer to display. */
export class FakePdfExporter implements PdfExporter {
  readonly requestsByUri = new Map<string, PdfRequest>()
  readonly sharedUris: string[] = []

  async createPdf(request: PdfRequest): Promise<string> {
    const uri = `file:///exports/${this.requestsByUri.size}/${request.fileName}`
    this.requestsByUri.set(uri, request)
    return uri
  }

  async sharePdf(uri: string): Promise<void> {
    this.sharedUris.push(uri)
  }
}

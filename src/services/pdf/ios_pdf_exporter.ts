import { Directory, File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { v4 as createUuid } from 'uuid'
import { PAGE_MARGIN, type PdfExporter } from './pdf_exporter'

const PRINT_TIMEOUT_MILLISECONDS = 60_000

// expo-print defaults to no margins, and ignores those of CSS `@page`.
const MARGINS = {
  top: PAGE_MARGIN,
  right: PAGE_MARGIN,
  bottom: PAGE_MARGIN,
  left: PAGE_MARGIN
}

/** expo-print never settles if its web process is terminated. */
function applyTimeout<Result>(promise: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new Error(
            `printToFileAsync exceeded ${PRINT_TIMEOUT_MILLISECONDS} ms`
          )
        ),
      PRINT_TIMEOUT_MILLISECONDS
    )
    promise.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}

export const iosPdfExporter: PdfExporter = {
  async createPdf({ html, fileName, paperSize }) {
    const exportsDirectory = new Directory(Paths.cache, 'exports')
    if (exportsDirectory.exists) exportsDirectory.delete()

    const { uri } = await applyTimeout(
      printToFileAsync({ html, ...paperSize, margins: MARGINS })
    )
    // The web view does not reload an unchanged URI, so each export has its own directory.
    const outputDirectory = new Directory(exportsDirectory, createUuid())
    outputDirectory.create({ intermediates: true })
    const file = new File(outputDirectory, fileName)
    await new File(uri).move(file)
    return file.uri
  },

  sharePdf: (uri) => shareAsync(uri)
}

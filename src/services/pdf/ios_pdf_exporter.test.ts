import { Directory, File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { iosPdfExporter } from './ios_pdf_exporter'

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))

const REQUEST = {
  html: '<p>Report</p>',
  fileName: 'Pawrasol-Biscuit.pdf',
  paperSize: { width: 595, height: 842 }
}

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const directory = new Directory(Paths.cache, 'Print')
    directory.create({ intermediates: true, idempotent: true })
    const file = new File(directory, 'output.pdf')
    file.write('%PDF')
    return { uri: file.uri, numberOfPages: 1 }
  })
})

test('it prints on the requested paper, with margins', async () => {
  await iosPdfExporter.createPdf(REQUEST)
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: REQUEST.html,
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 }
  })
})

test('the printed file gets the readable name', async () => {
  const file = new File(await iosPdfExporter.createPdf(REQUEST))
  expect([file.name, await file.text()]).toEqual([REQUEST.fileName, '%PDF'])
})

test('a new export deletes the previous one', async () => {
  const previousUri = await iosPdfExporter.createPdf(REQUEST)
  await iosPdfExporter.createPdf(REQUEST)
  expect(new File(previousUri).exists).toBe(false)
})

test('a print that never settles rejects after the timeout', async () => {
  jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => {}))
  const assertion = expect(iosPdfExporter.createPdf(REQUEST)).rejects.toThrow(
    '60000 ms'
  )
  await jest.advanceTimersByTimeAsync(60_000)
  await assertion
})

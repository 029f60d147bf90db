import { screen } from '@testing-library/react-native'
import type { FakeServices } from '../../dev/fakes/fake_services'

function decodeEntities(html: string) {
  return html.replace(/&#(\d+);/g, (_entity, code) =>
    String.fromCharCode(Number(code))
  )
}

/** Returns the text of each cell, by table row. Markup inside a cell drops the cell. */
export function parseTableRows(html: string) {
  return html
    .split('<tr')
    .map((row) =>
      [...row.matchAll(/<td>([^<]*)<\/td>/g)].map(([, cell]) =>
        decodeEntities(cell)
      )
    )
    .filter((cells) => cells.length > 0)
}

export function getPreviewedPdf({ pdfExporter }: FakeServices) {
  const { uri } = screen.getByLabelText('PDF preview').props.source
  const request = pdfExporter.requestsByUri.get(uri)
  if (!request) throw new Error(`No PDF request has uri "${uri}"`)
  return { ...request, uri, rows: parseTableRows(request.html) }
}

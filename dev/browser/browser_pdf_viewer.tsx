import { useState, type ComponentType, type ReactElement } from 'react'
import { ScrollView, useWindowDimensions } from 'react-native'
import {
  PAGE_MARGIN,
  type PdfViewerProps
} from '../../src/services/pdf/pdf_exporter'
import type { FakePdfExporter } from '../fakes/fake_pdf_exporter'

const PIXELS_PER_POINT = 4 / 3
const GUTTER = 16

/** Returns a viewer that shows the report's HTML on one long sheet of paper. */
export function createBrowserPdfViewer(
  exporter: FakePdfExporter
): ComponentType<PdfViewerProps> {
  return function BrowserPdfViewer({ uri, label }): ReactElement {
    const request = exporter.requestsByUri.get(uri)
    if (!request) throw new Error(`No PDF request has uri "${uri}"`)
    const window = useWindowDimensions()
    const margin = PAGE_MARGIN * PIXELS_PER_POINT
    const paperWidth = request.paperSize.width * PIXELS_PER_POINT
    const [height, setHeight] = useState(
      request.paperSize.height * PIXELS_PER_POINT - 2 * margin
    )
    const scale = Math.min(1, (window.width - 2 * GUTTER) / paperWidth)

    return (
      <ScrollView
        contentContainerStyle={{ padding: GUTTER, alignItems: 'center' }}
      >
        <div
          style={{
            width: paperWidth * scale,
            height: (height + 2 * margin) * scale,
            overflow: 'hidden',
            background: 'white',
            boxShadow: '0 1px 6px #0004'
          }}
        >
          <iframe
            title={label}
            srcDoc={request.html}
            style={{
              width: paperWidth - 2 * margin,
              height,
              padding: margin,
              border: 0,
              transform: `scale(${scale})`,
              transformOrigin: '0 0'
            }}
            onLoad={({ currentTarget }) =>
              setHeight(
                currentTarget.contentDocument?.documentElement.scrollHeight ??
                  height
              )
            }
          />
        </div>
      </ScrollView>
    )
  }
}

/** Stands in for the share sheet: the browser's print dialog can save a PDF. */
export async function printPreviewedReport(): Promise<void> {
  document.querySelector('iframe')?.contentWindow?.print()
}

import type { ReactElement } from 'react'
import { WebView } from 'react-native-webview'
import type { PdfViewerProps } from './pdf_exporter'

export function IosPdfViewer({
  uri,
  label,
  onError
}: PdfViewerProps): ReactElement {
  return (
    <WebView
      aria-label={label}
      source={{ uri }}
      originWhitelist={['file://*']}
      dataDetectorTypes="none"
      onError={onError}
      onContentProcessDidTerminate={onError}
    />
  )
}

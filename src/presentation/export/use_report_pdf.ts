import { useEffect, useMemo, useState } from 'react'
import type { PetHistory } from '../../domain/pet_document'
import { useServices, useStatusOptions } from '../hooks/use_app_store'
import { useLocale } from '../hooks/use_locale'
import { createReportFileName, getPaperSize } from './report_file'
import { createReportHtml } from './report_html'

export interface ReportPdf {
  /** Undefined while it renders, and after a failure. */
  uri: string | undefined
  hasFailed: boolean
  retryRender(): void
  reportFailure(): void
}

/** Renders the PDF again when its content changes. Empty `histories` render nothing. */
export function useReportPdf(
  histories: PetHistory[],
  subject: string
): ReportPdf {
  const { pdfExporter, device } = useServices()
  const { language } = useLocale()
  const options = useStatusOptions()
  const [attempt, setAttempt] = useState(0)
  const job = useMemo(
    () => ({ histories, subject, options: { ...options, language }, attempt }),
    [histories, subject, options, language, attempt]
  )
  // The result of an earlier job is never shown, so Share sends what is on screen.
  const [result, setResult] = useState<{ job: typeof job; uri?: string }>()

  useEffect(() => {
    if (job.histories.length === 0) return
    let isCurrent = true
    async function renderPdf(): Promise<string> {
      return pdfExporter.createPdf({
        html: createReportHtml(job.histories, job.options),
        fileName: createReportFileName(job.subject, job.options.today),
        paperSize: getPaperSize(device.regionCode)
      })
    }
    // The timer lets the progress indicator appear before a long history is laid out.
    const timer = setTimeout(() =>
      renderPdf().then(
        (uri) => isCurrent && setResult({ job, uri }),
        () => isCurrent && setResult({ job })
      )
    )
    return () => {
      isCurrent = false
      clearTimeout(timer)
    }
  }, [job, pdfExporter, device])

  const isSettled = result?.job === job
  return {
    uri: isSettled ? result.uri : undefined,
    hasFailed: isSettled && result.uri === undefined,
    retryRender: () => setAttempt(attempt + 1),
    reportFailure: () => setResult({ job })
  }
}

import { lightColors } from '../theme/tokens'

/** Black on white in either theme. System fonts, because printing does not wait for others. */
export const REPORT_STYLES = `
  html { -webkit-text-size-adjust: none; }
  body { margin: 0; color: #000; background: #fff; font: 10pt/1.3 Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt; padding-bottom: 6pt; border-bottom: 2pt solid ${lightColors.header}; }
  h1 { margin: 0; font-size: 13pt; }
  h2 { margin: 0; padding-top: 16pt; font-size: 20pt; }
  h3 { margin: 0; padding: 14pt 0 2pt; font-size: 12pt; }
  h3.continued { font-size: 10pt; font-weight: normal; font-style: italic; }
  p { margin: 2pt 0 0; }
  section + section { break-before: page; }
  .block { break-inside: avoid; }
  .untreated { padding-top: 14pt; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 4pt 6pt 4pt 0; text-align: left; vertical-align: top; }
  th { border-bottom: 1pt solid #000; }
  td { border-bottom: 0.5pt solid #999; white-space: pre-wrap; }
  th:last-child, td:last-child { padding-right: 0; }
`

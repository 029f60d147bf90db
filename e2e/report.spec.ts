import { expect, test, type Page } from '@playwright/test'
import { createPet, createTreatment } from '../dev/sample_data/records'
import { addDays } from '../src/domain/calendar_date'
import { createPetDocument, type PetHistory } from '../src/domain/pet_document'
import type { Language } from '../src/domain/settings'
import { getPaperSize } from '../src/presentation/export/report_file'
import { createReportHtml } from '../src/presentation/export/report_html'
import { PAGE_MARGIN } from '../src/services/pdf/pdf_exporter'

const TODAY = '2027-01-10'
const PIXELS_PER_POINT = 4 / 3
// A4 is the narrower paper and Letter the shorter one.
const CONTENT_WIDTH =
  (getPaperSize('FR').width - 2 * PAGE_MARGIN) * PIXELS_PER_POINT
const CONTENT_HEIGHT =
  (getPaperSize('US').height - 2 * PAGE_MARGIN) * PIXELS_PER_POINT

const SENTENCE =
  'Ate it with dinner, slept early, and was fine on the morning walk. '
const LONGEST_NOTES = [
  SENTENCE.repeat(8).slice(0, 500).trim(),
  'W'.repeat(500),
  '犬'.repeat(500),
  'a\n'.repeat(250).trim()
]

function createHistory(notes: string[]): PetHistory {
  const pet = createPet({ breed: 'Beagle' })
  const treatments = notes.map((text, index) =>
    createTreatment(
      pet.id,
      'Advantage Multi for Dogs',
      addDays(TODAY, -30 * index),
      {
        lotNumber: `0A${4417 + index}`,
        notes: text
      }
    )
  )
  return { ...createPetDocument(treatments), pet }
}

/** Also prints the report into the test's output directory, to be looked at. */
async function openReport(
  page: Page,
  notes: string[],
  language: Language = 'en'
): Promise<void> {
  await page.setViewportSize({
    width: Math.floor(CONTENT_WIDTH),
    height: CONTENT_HEIGHT
  })
  await page.setContent(
    createReportHtml([createHistory(notes)], {
      today: TODAY,
      leadDays: 3,
      language
    })
  )
  const margin = '0.5in'
  await page.pdf({
    path: test.info().outputPath('report.pdf'),
    format: 'A4',
    margin: { top: margin, right: margin, bottom: margin, left: margin }
  })
}

function createLongNotes(count: number): string[] {
  return Array.from(
    { length: count },
    (_, index) =>
      LONGEST_NOTES[index] ??
      SENTENCE.repeat(8)
        .slice(0, 500 - (index % 5) * 90)
        .trim()
  )
}

test('a report of two treatments fits on one page', async ({ page }) => {
  await openReport(page, ['With food', 'Œil rouge\nMieux le lendemain'], 'fr')

  expect(await page.evaluate(() => document.body.scrollHeight)).toBeLessThan(
    CONTENT_HEIGHT
  )
})

test('every character of 40 long notes is inside the margins', async ({
  page
}) => {
  const notes = createLongNotes(40)
  await openReport(page, notes)

  const cells = await page
    .locator('.block + .block td:nth-child(4)')
    .evaluateAll((elements) =>
      elements.map((cell) => ({
        text: cell.textContent,
        isInside:
          cell.scrollWidth <= cell.clientWidth &&
          cell.getBoundingClientRect().right <= innerWidth
      }))
    )

  expect(cells.filter(({ isInside }) => !isInside)).toEqual([])
  expect(cells.map(({ text }) => text).join('\n')).toBe(notes.join('\n'))
})

test('each table of 300 treatments has its own header and fits on a page', async ({
  page
}) => {
  await openReport(page, createLongNotes(300))

  const blocks = await page.locator('.block').evaluateAll((elements) =>
    elements.map((block) => ({
      height: block.clientHeight,
      hasHeader: block.querySelector('th') !== null
    }))
  )

  expect(blocks.length).toBeGreaterThan(100)
  expect(
    blocks.filter(
      ({ height, hasHeader }) => height > CONTENT_HEIGHT || !hasHeader
    )
  ).toEqual([])
})

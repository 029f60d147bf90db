import fc from 'fast-check'
import { parseTableRows } from '../../../tests/support/export_preview'
import { createDose, dog, TODAY } from '../../../tests/support/test_device'
import { createPetDocument } from '../../domain/pet_document'
import { createReportFileName, getPaperSize } from './report_file'
import { createReportHtml } from './report_html'

const OPTIONS = { today: TODAY, leadDays: 3, language: 'en' } as const

function createHtml(records, options = OPTIONS) {
  return createReportHtml([createPetDocument(records)], options)
}

test('a note with markup and a second line prints literally', () => {
  const notes = '<b>½ dose</b>, "œil" & <2 h 🐶\nSecond line'
  const rows = parseTableRows(createHtml([dog, createDose(5, { notes })]))
  expect(rows.at(-1)?.[3]).toBe(notes)
})

test('no field of a pet or treatment can add markup', () => {
  const text = '<script>'
  const doses = Array.from({ length: 30 }, (_, index) =>
    createDose(index, {
      productNameSnapshot: text,
      lotNumber: text,
      notes: text
    })
  )
  const pet = { ...dog, name: text, breed: text }
  const histories = [
    createPetDocument([pet, ...doses]),
    createPetDocument([pet])
  ]
  expect(createReportHtml(histories, OPTIONS)).not.toContain(text)
})

test('a French report has French headings and dates', () => {
  const html = createHtml([dog, createDose(9)], { ...OPTIONS, language: 'fr' })
  expect(html).toContain('Imprimé le 10 janvier 2027')
  expect(parseTableRows(html).at(-1)?.[0]).toBe('1er janv. 2027')
})

test.each([
  ['Éclair Jr.', 'Pawrasol-Éclair-Jr-2027-01-10.pdf'],
  ['../../Library/x', 'Pawrasol-Library-x-2027-01-10.pdf'],
  ['❤️', 'Pawrasol-2027-01-10.pdf']
])('the name "%s" gives the file name "%s"', (name, expectedFileName) => {
  expect(createReportFileName(name, TODAY)).toBe(expectedFileName)
})

test('any name gives a short file name without a separator', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 400, size: 'max' }),
      (name) => {
        const fileName = createReportFileName(name, TODAY)
        expect(fileName).toMatch(/^[^/\\:.%?#\s]+\.pdf$/)
        expect(new TextEncoder().encode(fileName).length).toBeLessThan(255)
      }
    )
  )
})

test.each([
  ['CA', 612],
  ['FR', 595],
  [null, 595]
])(
  'region %s has paper that is %i points wide',
  (regionCode, expectedWidth) => {
    expect(getPaperSize(regionCode).width).toBe(expectedWidth)
  }
)

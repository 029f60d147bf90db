import { fireEvent, screen } from '@testing-library/react-native'
import { createPet, createTreatment } from '../dev/sample_data/records'
import { getPreviewedPdf } from './support/export_preview'
import {
  foregroundApp,
  getButton,
  openPet,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderUnlockedApp,
  waitForIdle
} from './support/render_app'
import { createDose, dog } from './support/test_device'

const cat = createPet({ id: 'miso', name: 'Miso', species: 'cat' })
const catDose = createTreatment(cat.id, 'Revolution Plus', '2027-01-02', {
  notes: 'Purred'
})

async function exportPet(name?: string) {
  await openPet(name)
  await pressButton('Export')
}

test('the free version shows the locked state and renders no PDF', async () => {
  const { pdfExporter } = await renderApp([dog, createDose(5)])

  await exportPet()

  expect(getButton('Unlock Pawrasol')).toBeVisible()
  expect(pdfExporter.requestsByUri.size).toBe(0)
})

test('the preview appears after a purchase from the locked state', async () => {
  const services = await renderApp([dog, createDose(5)])
  await exportPet()
  await pressButton('Unlock Pawrasol')

  await pressButton('Buy for $4.99')
  await pressButton('Continue')

  expect(getPreviewedPdf(services).fileName).toBe(
    'Pawrasol-Biscuit-2027-01-10.pdf'
  )
})

test('a pet without treatments has nothing to export', async () => {
  await renderUnlockedApp([dog, cat, catDose])

  await exportPet()

  expect(screen.getByText('Nothing to export yet')).toBeVisible()
  expect(getButton('Share')).toBeDisabled()
})

test('the export of one pet has no text of the other', async () => {
  const services = await renderUnlockedApp([dog, createDose(5), cat, catDose])

  await exportPet()

  expect(getPreviewedPdf(services).html).not.toMatch(/Miso|Revolution|Purred/)
})

test('the export of all pets gives an untreated pet one line', async () => {
  const services = await renderUnlockedApp([dog, cat, catDose])
  await openTab('Settings')

  await pressButton(/^Export for the vet/)

  const { html } = getPreviewedPdf(services)
  expect(html).toContain('Purred')
  expect(html).toContain('Biscuit (Dog): no treatments logged')
})

test('selecting another pet replaces the previewed file', async () => {
  const services = await renderUnlockedApp([dog, createDose(5), cat, catDose])
  await exportPet()

  await pressControl('radio', 'Miso')

  expect(getPreviewedPdf(services).fileName).toBe(
    'Pawrasol-Miso-2027-01-10.pdf'
  )
})

test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'a date prints as it was picked in %s',
  async (timeZone) => {
    const services = await renderUnlockedApp([dog, createDose(5)])
    services.clock.timeZone = timeZone
    await foregroundApp(services)

    await exportPet()

    expect(getPreviewedPdf(services).rows.at(-1)?.[0]).toBe('Jan 5, 2027')
  }
)

test('Retry renders the PDF after a failure', async () => {
  const services = await renderUnlockedApp([dog, createDose(5)])
  jest
    .spyOn(services.pdfExporter, 'createPdf')
    .mockRejectedValueOnce(new Error('No space'))
  await exportPet()
  expect(screen.getByText('The PDF couldn’t be made')).toBeVisible()

  await pressButton('Retry')

  expect(getButton('Share')).toBeEnabled()
})

test('a viewer that fails to load shows the failure state', async () => {
  await renderUnlockedApp([dog, createDose(5)])
  await exportPet()

  fireEvent(screen.getByLabelText('PDF preview'), 'error')
  await waitForIdle()

  expect(screen.getByText('The PDF couldn’t be made')).toBeVisible()
})

test('a failed share shows an error', async () => {
  const { pdfExporter } = await renderUnlockedApp([dog, createDose(5)])
  jest
    .spyOn(pdfExporter, 'sharePdf')
    .mockRejectedValue(new Error('No presenter'))
  await exportPet()

  await pressButton('Share')

  expect(screen.getByText(/^The PDF couldn’t be shared/)).toBeOnTheScreen()
})

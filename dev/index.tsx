import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { getLocales } from 'expo-localization'
import { App } from '../src/app'
import { getDatePart } from '../src/domain/calendar_date'
import { selectLanguage } from '../src/domain/settings'
import {
  onBackground,
  onForeground
} from '../src/services/device/app_lifecycle'
import type { Services } from '../src/services/services'
import './browser/browser.css'
import { BrowserDatePicker } from './browser/browser_date_picker'
import {
  createBrowserPdfViewer,
  printPreviewedReport
} from './browser/browser_pdf_viewer'
import { browserPhotos } from './browser/browser_photos'
import { createFakeServices, type FakeServices } from './fakes/fake_services'
import { createHousehold } from './sample_data/household'
import { storeRecords, storeUnlock } from './sample_data/records'
import { DATA_SCENARIOS } from './scenarios/data_scenarios'
import { SERVICE_SCENARIOS } from './scenarios/service_scenarios'

const SCENARIOS = { ...DATA_SCENARIOS, ...SERVICE_SCENARIOS }

function createBrowserFakes(fontScale: number): FakeServices {
  const services = createFakeServices({ DatePicker: BrowserDatePicker })
  services.PdfViewer = createBrowserPdfViewer(services.pdfExporter)
  services.pdfExporter.sharePdf = printPreviewedReport
  const { device } = services
  const locales = getLocales()
  device.language = selectLanguage(locales.map((locale) => locale.languageCode))
  device.regionCode = locales[0].regionCode
  device.fontScale = fontScale
  onForeground(() => device.foregroundEvents.emit())
  onBackground(() => device.backgroundEvents.emit())
  return services
}

function applyScenario(services: FakeServices, name: string): void {
  const scenario = SCENARIOS[name]
  if (!scenario) {
    const names = Object.keys(SCENARIOS).join(', ')
    throw new Error(`Unknown scenario "${name}". Expected one of: ${names}`)
  }
  const {
    createRecords = createHousehold,
    isLocked,
    configureServices
  } = scenario
  const today = getDatePart(services.clock.getLocalTime().now)
  storeRecords(services.storage, createRecords(today))
  if (!isLocked) storeUnlock(services)
  configureServices?.(services, today)
}

/** A scenario lives in memory. Without one, data persists across reloads. */
function createServices(parameters: URLSearchParams): Services {
  const services = createBrowserFakes(Number(parameters.get('fontScale') ?? 1))
  const scenarioName = parameters.get('scenario')
  if (!scenarioName)
    return { ...services, storage: AsyncStorage, photos: browserPhotos }
  applyScenario(services, scenarioName)
  return services
}

const services = createServices(new URLSearchParams(location.search))
registerRootComponent(() => <App services={services} />)

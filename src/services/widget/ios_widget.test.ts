import appConfig from '../../../app.config'
import { Emitter } from '../subscription'
import { createIosWidget } from './ios_widget'
import type { WidgetEntry, WidgetSnapshot } from './widget'
import { URL_SCHEME } from './widget_links'

const THUMBNAIL_URI = 'file:///group/thumbnails/photo.jpg'

const mockFileUris = new Set<string>()
const mockUrlEvents = new Emitter<{ url: string }>()
const mockCreateWidget = jest.fn()
const mockUpdateTimeline = jest.fn()
const mockCreateResizedJpeg = jest.fn()
let mockWidgetsDirectory: string | null
let mockLatestUrl: string | null

jest.mock('expo-widgets', () => ({
  createWidget: (name: string, layout: string) =>
    mockCreateWidget(name, layout),
  get widgetsDirectory() {
    return mockWidgetsDirectory
  }
}))

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLatestUrl,
  clearInitialURL: () => (mockLatestUrl = null),
  addEventListener: (_type: string, listener: () => void) => ({
    remove: mockUrlEvents.subscribe(listener)
  })
}))

jest.mock('expo-file-system', () => {
  function MockFile({ uri: directoryUri }: { uri: string }, name: string) {
    const uri = `${directoryUri}/${name}`
    const exists = mockFileUris.has(uri)
    return { name, uri, exists, delete: () => mockFileUris.delete(uri) }
  }
  function MockDirectory(parentUri: string, name: string) {
    const uri = `${parentUri}${name}`
    const list = () =>
      [...mockFileUris]
        .filter((fileUri) => fileUri.startsWith(uri))
        .map((fileUri) => MockFile({ uri }, fileUri.slice(uri.length + 1)))
    return { uri, list, create: () => undefined }
  }
  return { File: MockFile, Directory: MockDirectory }
})

jest.mock('../photos/ios_photo_files', () => ({
  getPhotoFile: (id: string) => ({ uri: id, exists: id === 'photo' }),
  createResizedJpeg: (uri: string, size: object) =>
    mockCreateResizedJpeg(uri, size)
}))

beforeEach(() => {
  jest.clearAllMocks()
  mockFileUris.clear()
  mockWidgetsDirectory = 'file:///group/'
  mockLatestUrl = null
  mockCreateWidget.mockReturnValue({ updateTimeline: mockUpdateTimeline })
  mockCreateResizedJpeg.mockResolvedValue({
    move: async ({ uri }: { uri: string }) => mockFileUris.add(uri)
  })
})

const lockedSnapshot: WidgetSnapshot = {
  state: 'locked',
  title: 'Widget locked',
  link: { target: 'unlock' }
}

function createPetEntry(photoAttachmentId?: string): WidgetEntry {
  const pet = { id: 'miso', name: 'Miso', species: 'cat' } as const
  return {
    timestamp: 2000,
    snapshot: {
      state: 'dueDate',
      pet: { ...pet, photoAttachmentId },
      title: 'Due Jan 7, 2027',
      link: { target: 'pet', petId: pet.id }
    }
  }
}

/** Returns the entries that expo-widgets received. */
async function writeTimeline(entries: WidgetEntry[]) {
  await createIosWidget().updateTimeline(entries)
  return mockUpdateTimeline.mock.lastCall[0]
}

describe('the timeline', () => {
  test('the layout has the name of the widget in the app config', () => {
    createIosWidget()
    const [name] = mockCreateWidget.mock.lastCall
    expect(appConfig.plugins).toContainEqual([
      'expo-widgets',
      expect.objectContaining({ widgets: [expect.objectContaining({ name })] })
    ])
  })

  test('an entry keeps its time and text', async () => {
    expect(await writeTimeline([createPetEntry()])).toMatchObject([
      { date: new Date(2000), props: { title: 'Due Jan 7, 2027' } }
    ])
  })

  test('the props hold no null or undefined, which a property list rejects', async () => {
    const entries = await writeTimeline([
      { timestamp: 1000, snapshot: lockedSnapshot },
      createPetEntry()
    ])
    const json = JSON.stringify(entries, (_key, value) => value ?? null)
    expect(json).not.toContain('null')
  })

  test('an update rejects without the app group', async () => {
    mockWidgetsDirectory = null
    await expect(writeTimeline([createPetEntry()])).rejects.toThrow(
      'the app group is unavailable'
    )
  })
})

describe('the thumbnail', () => {
  test('it is 200 px wide and in the app group', async () => {
    const [entry] = await writeTimeline([createPetEntry('photo')])
    expect(mockCreateResizedJpeg).toHaveBeenCalledWith('photo', { width: 200 })
    expect(entry.props.photoUri).toBe(THUMBNAIL_URI)
  })

  test('it is created once', async () => {
    await writeTimeline([createPetEntry('photo')])
    await writeTimeline([createPetEntry('photo')])
    expect(mockCreateResizedJpeg).toHaveBeenCalledTimes(1)
  })

  test('it replaces the thumbnail of another photo', async () => {
    mockFileUris.add('file:///group/thumbnails/old.jpg')
    await writeTimeline([createPetEntry('photo')])
    expect([...mockFileUris]).toEqual([THUMBNAIL_URI])
  })

  test('it is removed when the widget locks', async () => {
    mockFileUris.add(THUMBNAIL_URI)
    await writeTimeline([{ timestamp: 1000, snapshot: lockedSnapshot }])
    expect([...mockFileUris]).toEqual([])
  })

  test('the entries omit photoUri while the photo is missing', async () => {
    const [entry] = await writeTimeline([createPetEntry('missing')])
    expect(entry.props.photoUri).toBe('')
  })

  test('the entries omit photoUri if resizing fails', async () => {
    mockCreateResizedJpeg.mockRejectedValue(new Error('Invalid JPEG'))
    const [entry] = await writeTimeline([createPetEntry('photo')])
    expect(entry.props.photoUri).toBe('')
  })
})

describe('a tap', () => {
  function openUrl(url: string) {
    mockLatestUrl = url
    mockUrlEvents.emit({ url })
  }

  /** Lists the links that a listener receives until `action` has run. */
  function collectLinks(action?: () => void) {
    const listener = jest.fn()
    const unsubscribe = createIosWidget().onWidgetTap(listener)
    action?.()
    unsubscribe()
    return listener.mock.calls.flat()
  }

  test('the app config registers the URL scheme', () => {
    expect(appConfig.scheme).toBe(URL_SCHEME)
  })

  test('the URL that launched the app is reported once', () => {
    openUrl('pawrasol://pet/miso')
    expect(collectLinks()).toEqual([{ target: 'pet', petId: 'miso' }])
    expect(collectLinks()).toEqual([])
  })

  test('a URL that arrives while the app runs is reported once', () => {
    expect(collectLinks(() => openUrl('pawrasol://unlock'))).toEqual([
      { target: 'unlock' }
    ])
    expect(collectLinks()).toEqual([])
  })

  test('another URL is ignored', () => {
    expect(collectLinks(() => openUrl('pawrasol://settings'))).toEqual([])
  })
})

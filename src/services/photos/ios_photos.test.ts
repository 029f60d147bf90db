import { iosPhotos } from './ios_photos'

const mockFileUris = new Set<string>()
const mockPaths = { document: { uri: '' }, cache: { uri: 'file:///cache' } }
const mockLaunchPicker = jest.fn()
const mockRequestCamera = jest.fn()
const mockResize = jest.fn()
const mockSave = jest.fn()
const mockWrite = jest.fn()

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string
    constructor(parent: string | Entry, name?: string) {
      this.uri = typeof parent === 'string' ? parent : `${parent.uri}/${name}`
    }
    get exists() {
      return mockFileUris.has(this.uri)
    }
    create() {}
    write(contents: string, options: object) {
      mockWrite(this.uri, contents, options)
    }
    async base64() {
      return '/9j/'
    }
    delete() {
      if (!mockFileUris.delete(this.uri))
        throw new Error(`No file has uri "${this.uri}"`)
    }
    async move(destination: Entry) {
      mockFileUris.add(destination.uri)
    }
  }
  return {
    File: Entry,
    Directory: Entry,
    get Paths() {
      return mockPaths
    }
  }
})

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: () => mockRequestCamera(),
  launchCameraAsync: () => mockLaunchPicker('camera'),
  launchImageLibraryAsync: () => mockLaunchPicker('library')
}))

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ resize: mockResize }) }
}))

beforeEach(() => {
  jest.clearAllMocks()
  mockFileUris.clear()
  mockPaths.document.uri = 'file:///old'
  mockRequestCamera.mockResolvedValue({ granted: true })
  mockLaunchPicker.mockResolvedValue({
    assets: [{ uri: 'file:///cache/a.heic' }]
  })
  mockResize.mockReturnValue({
    renderAsync: async () => ({ saveAsync: mockSave })
  })
  mockSave.mockResolvedValue({ uri: 'file:///cache/a.jpg' })
})

test.each(['camera', 'library'] as const)(
  'a photo from the %s is stored by its id',
  async (source) => {
    const result = await iosPhotos.pickPhoto(source)
    const attachmentId = result.status === 'picked' ? result.attachmentId : ''
    expect(mockLaunchPicker).toHaveBeenCalledWith(source)
    expect([...mockFileUris]).toEqual([
      `file:///old/photos/${attachmentId}.jpg`
    ])
  }
)

test('a photo is encoded as a JPEG 512 px wide', async () => {
  await iosPhotos.pickPhoto('library')
  expect(mockResize).toHaveBeenCalledWith({ width: 512 })
  expect(mockSave).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 })
})

test('the library requests no permission', async () => {
  await iosPhotos.pickPhoto('library')
  expect(mockRequestCamera).not.toHaveBeenCalled()
})

test('a denied camera is reported', async () => {
  mockRequestCamera.mockResolvedValue({ granted: false })
  expect(await iosPhotos.pickPhoto('camera')).toEqual({ status: 'denied' })
})

test('a cancelled picker is reported', async () => {
  mockLaunchPicker.mockResolvedValue({ canceled: true, assets: null })
  expect(await iosPhotos.pickPhoto('library')).toEqual({ status: 'cancelled' })
})

test('an encoding failure rejects', async () => {
  mockSave.mockRejectedValue(new Error('Injected failure'))
  await expect(iosPhotos.pickPhoto('library')).rejects.toThrow(
    'Injected failure'
  )
})

test('a photo resolves after the document directory changes', () => {
  mockPaths.document.uri = 'file:///new'
  mockFileUris.add('file:///new/photos/portrait.jpg')
  expect(iosPhotos.getPhotoUri('portrait')).toBe(
    'file:///new/photos/portrait.jpg'
  )
})

test('a missing file has no URI', () => {
  expect(iosPhotos.getPhotoUri('absent')).toBeUndefined()
})

test('a synced photo is written to the cache, then moved', async () => {
  await iosPhotos.writePhoto('portrait', '/9j/')
  expect(mockWrite).toHaveBeenCalledWith('file:///cache/portrait.jpg', '/9j/', {
    encoding: 'base64'
  })
  expect([...mockFileUris]).toEqual(['file:///old/photos/portrait.jpg'])
})

test('a stored photo is read as Base64', async () => {
  mockFileUris.add('file:///old/photos/portrait.jpg')
  expect(await iosPhotos.readPhoto('portrait')).toBe('/9j/')
})

test('reading a missing file gives undefined', async () => {
  expect(await iosPhotos.readPhoto('absent')).toBeUndefined()
})

test('deleting a missing file succeeds', async () => {
  await expect(iosPhotos.deletePhoto('absent')).resolves.toBeUndefined()
})

import { FAKE_PHOTO_BASE64 } from '../../dev/fakes/fake_photos'
import {
  launchICloudDevice,
  transferAllFiles,
  type ICloudDevice
} from '../../tests/support/icloud_device'
import { SimulatedAccount } from '../../tests/support/simulated_icloud'
import { dog } from '../../tests/support/test_device'
import { MAX_PHOTO_BYTES } from '../services/sync/cloud_limits'
import { RETRY_DELAY_MILLISECONDS } from '../services/sync/sync_delays'
import { deletePet, updatePet } from '../store/pet_actions'
import { storeRemotePhoto } from '../store/sync_actions'

let account: SimulatedAccount
let phone: ICloudDevice
let tablet: ICloudDevice

beforeEach(async () => {
  account = new SimulatedAccount()
  phone = await launchICloudDevice(account, 'phone', [dog])
  tablet = await launchICloudDevice(account, 'tablet')
})

async function setPhonePhoto(photoAttachmentId: string) {
  phone.fakes.photos.attachmentIds.add(photoAttachmentId)
  await updatePet(phone.store, dog.id, { photoAttachmentId })
  await transferAllFiles(phone, tablet)
}

function listLocalPhotos({ fakes }: ICloudDevice) {
  return [...fakes.photos.attachmentIds]
}

function listCloudPhotos() {
  return [...account.files.keys()].filter((name) => name.endsWith('.jpg'))
}

test('a photo reaches the other device and increases its photoRevision', async () => {
  await setPhonePhoto('first')
  expect(listLocalPhotos(tablet)).toEqual(['first'])
  expect(tablet.state.photoRevision).toBe(1)
})

test('a photo is uploaded once', async () => {
  await setPhonePhoto('first')
  await phone.relaunchApp()
  await tablet.relaunchApp()
  await transferAllFiles(phone, tablet)
  expect(
    account.uploads.filter(({ name }) => name === 'photo-first.jpg')
  ).toHaveLength(1)
})

test('a replaced photo is deleted everywhere', async () => {
  await setPhonePhoto('first')
  await setPhonePhoto('second')
  expect(listCloudPhotos()).toEqual(['photo-second.jpg'])
  expect(listLocalPhotos(tablet)).toEqual(['second'])
})

test('the photo of a deleted pet is deleted everywhere', async () => {
  await setPhonePhoto('first')
  await deletePet(tablet.store, dog.id)
  await transferAllFiles(phone, tablet)
  expect([...listCloudPhotos(), ...listLocalPhotos(phone)]).toEqual([])
})

test('a replaced photo returns if a later offline edit still uses it', async () => {
  await setPhonePhoto('first')
  tablet.documents.setOnline(false)
  await setPhonePhoto('second')
  await updatePet(tablet.store, dog.id, { name: 'Rex' })
  tablet.documents.setOnline(true)
  await transferAllFiles(phone, tablet)
  expect(listLocalPhotos(phone)).toEqual(['first'])
})

test('a photo that no pet uses after its download is discarded', async () => {
  await storeRemotePhoto(phone.store, 'unused', FAKE_PHOTO_BASE64)
  expect(listLocalPhotos(phone)).toEqual([])
})

test('a failed local write of a photo is retried', async () => {
  const writePhoto = jest
    .spyOn(tablet.fakes.photos, 'writePhoto')
    .mockRejectedValue(new Error('Injected failure'))
  await setPhonePhoto('first')
  writePhoto.mockRestore()
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MILLISECONDS)
  expect(listLocalPhotos(tablet)).toEqual(['first'])
})

test.each([
  ['a malformed', () => 'AAAA'],
  ['an oversized', () => FAKE_PHOTO_BASE64.repeat(MAX_PHOTO_BYTES / 2)]
])('%s photo is skipped and counted', async (_name, createBase64) => {
  account.storeFile('photo-invalid.jpg', createBase64(), 'base64')
  await updatePet(phone.store, dog.id, { photoAttachmentId: 'invalid' })
  await transferAllFiles(phone, tablet)
  expect(listLocalPhotos(tablet)).toEqual([])
  expect(tablet.state.skippedCloudItemCount).toBe(1)
})

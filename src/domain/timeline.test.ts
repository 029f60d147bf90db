import { createDose, TODAY } from '../../tests/support/test_device'
import { listCoverages } from './protection'
import { createTimelineRow, getNowPosition } from './timeline'
import type { Treatment } from './treatment'

/** `treatments` is newest first. */
function createRow(treatments: Treatment[]) {
  return createTimelineRow(treatments, listCoverages(treatments)[0], TODAY)
}

test('noon of today is the center of the axis', () => {
  expect(getNowPosition(`${TODAY}T12:00:00`)).toBe(0.5)
})

test('a bar that is due today still covers the last minute of today', () => {
  const { current } = createRow([createDose(30)])
  expect(current.end).toBeGreaterThan(getNowPosition(`${TODAY}T23:59:00`))
})

test('a bar that was due yesterday ends at the start of today', () => {
  const { current } = createRow([createDose(31)])
  expect(current.end).toBe(getNowPosition(`${TODAY}T00:00:00`))
})

test('a late dose leaves a gap after the earlier bar', () => {
  const { current, others } = createRow([createDose(0), createDose(36)])
  expect(others[0].end).toBeLessThan(current.start)
})

test('an early dose shortens the earlier bar', () => {
  const { current, others } = createRow([createDose(0), createDose(20)])
  expect(others[0].end).toBe(current.start)
})

test('a long dose that outlasts a later short one leaves no false gap', () => {
  const longDose = createDose(35, { protectionDaysSnapshot: 60 })
  const shortDose = createDose(20, { protectionDaysSnapshot: 1 })
  const { current, others } = createRow([createDose(0), shortDose, longDose])
  expect(others[0].end).toBeGreaterThanOrEqual(current.start)
})

test('ten years of monthly doses give only the bars on the axis', () => {
  const doses = Array.from({ length: 120 }, (_, index) =>
    createDose(30 * index)
  )
  expect(createRow(doses).others).toHaveLength(2)
})

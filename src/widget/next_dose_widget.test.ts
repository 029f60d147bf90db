import fs from 'node:fs'
import {
  createWidgetRuntime,
  findModifier,
  listNodes,
  type WidgetNode
} from '../../tests/support/widget_runtime'
import { darkColors, lightColors } from '../presentation/theme/tokens'
import type { WidgetSnapshot, WidgetState } from '../services/widget/widget'
import { NextDoseWidget } from './next_dose_widget'
import { createWidgetProps } from './widget_props'

const ENVIRONMENT = {
  colorScheme: 'light',
  widgetFamily: 'systemSmall',
  widgetRenderingMode: 'fullColor',
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 }
}
const IOS_16 = { widgetContentMargins: undefined }
const PHOTO_URI = 'file:///group/miso.jpg'

const petSnapshot: WidgetSnapshot = {
  state: 'overdue',
  pet: { id: 'miso', name: 'Miso', species: 'cat' },
  title: '3 days late',
  detail: 'Revolution',
  link: { target: 'pet', petId: 'miso' }
}

function createPetlessSnapshot(state: WidgetState): WidgetSnapshot {
  return { state, title: 'Title', detail: 'Detail', link: { target: 'pets' } }
}

let evaluateLayout: ReturnType<typeof createWidgetRuntime>

beforeAll(() => {
  evaluateLayout = createWidgetRuntime(NextDoseWidget)
}, 180_000)

function renderWidget(
  snapshot: WidgetSnapshot,
  { photoUri = '', ...environment } = {}
) {
  return evaluateLayout(createWidgetProps(snapshot, photoUri), {
    ...ENVIRONMENT,
    ...environment
  })
}

/** Lists the symbols, images and text in reading order. */
function listContent(root: WidgetNode) {
  return listNodes(root).flatMap(
    ({ props }) => props.systemName ?? props.uiImage ?? props.text ?? []
  )
}

function matchColor(color: string) {
  return { style: { type: 'color', color } }
}

test('a pet shows its species symbol, name, days and product', () => {
  expect(listContent(renderWidget(petSnapshot))).toEqual([
    'cat.fill',
    'Miso',
    '3 days late',
    'Revolution'
  ])
})

test('a photo covers the species symbol', () => {
  const root = renderWidget(petSnapshot, { photoUri: PHOTO_URI })
  expect(listContent(root).slice(0, 2)).toEqual(['cat.fill', PHOTO_URI])
})

test('the last entry has no detail line', () => {
  const root = renderWidget({
    ...petSnapshot,
    state: 'dueDate',
    title: 'Due Jan 7, 2027',
    detail: undefined
  })
  expect(listContent(root)).toEqual(['cat.fill', 'Miso', 'Due Jan 7, 2027'])
})

test.each([
  ['allProtected', 'checkmark.shield.fill'],
  ['noRecord', 'pawprint.fill'],
  ['locked', 'lock']
] as const)('%s shows the symbol %s above its text', (state, symbolName) => {
  expect(listContent(renderWidget(createPetlessSnapshot(state)))).toEqual([
    symbolName,
    'Title',
    'Detail'
  ])
})

describe.each([
  ['light', lightColors],
  ['dark', darkColors]
])('in the %s theme', (colorScheme, colors) => {
  test('the container has the background color', () => {
    const root = renderWidget(petSnapshot, { colorScheme })
    expect(findModifier(root, 'containerBackground')).toMatchObject(
      matchColor(colors.background)
    )
  })

  test.each([
    ['overdue', 'overdueText'],
    ['expiringSoon', 'expiringSoonText'],
    ['protected', 'protectedText'],
    ['allProtected', 'protectedText'],
    ['dueDate', 'text'],
    ['noRecord', 'text'],
    ['locked', 'text']
  ] as const)('the title of %s has the color %s', (state, colorName) => {
    const root = renderWidget({ ...petSnapshot, state }, { colorScheme })
    const title = listNodes(root).find(
      ({ props }) => props.text === petSnapshot.title
    )
    expect(findModifier(title, 'foregroundStyle')).toMatchObject(
      matchColor(colors[colorName])
    )
  })
})

test('a tap opens the URL of the link', () => {
  expect(findModifier(renderWidget(petSnapshot), 'widgetURL')).toMatchObject({
    url: 'pawrasol://pet/miso'
  })
})

test('VoiceOver reads the widget as one sentence', () => {
  expect(
    findModifier(renderWidget(petSnapshot), 'accessibilityLabel')
  ).toMatchObject({ label: 'Miso, 3 days late, Revolution' })
})

test('the placeholder, which has no props, is a symbol on a container background', () => {
  const root = evaluateLayout({}, ENVIRONMENT)
  expect(listContent(root)).toEqual(['pawprint.fill'])
  expect(findModifier(root, 'containerBackground')).toBeDefined()
})

test('on iOS 16, the layout draws its own margins and background', () => {
  const root = renderWidget(petSnapshot, IOS_16)
  expect(findModifier(root, 'padding')).toMatchObject({ all: 16 })
  expect(findModifier(root, 'background')).toMatchObject(
    matchColor(lightColors.background)
  )
})

test('on iOS 16, a paw replaces the species symbol', () => {
  expect(listContent(renderWidget(petSnapshot, IOS_16))[0]).toBe(
    'pawprint.fill'
  )
})

test('on a tinted home screen, the avatar circle is translucent', () => {
  const root = renderWidget(petSnapshot, { widgetRenderingMode: 'accented' })
  const circle = listNodes(root).find(({ type }) => type === 'CircleView')
  expect(findModifier(circle, 'opacity')).toMatchObject({ value: 0.25 })
})

// A release build draws nothing for another view type, without an error.
test('the extension can draw every view type of the layout', () => {
  const dynamicViewSource = fs.readFileSync(
    'node_modules/expo-widgets/ios/Widgets/DynamicView.swift',
    'utf8'
  )
  const root = renderWidget(petSnapshot, { photoUri: PHOTO_URI })
  for (const { type } of listNodes(root)) {
    expect(dynamicViewSource).toContain(`case "${type}":`)
  }
})

// Generates the Xcode project in a temporary directory, and checks the result.
const assert = require('node:assert/strict')
const { execFileSync } = require('node:child_process')
const fs = require('node:fs')
const os = require('node:os')
const path = require('node:path')
const { after, before, test } = require('node:test')
const { default: plist } = require('@expo/plist')
const { IOSConfig } = require('expo/config-plugins')

const PREBUILD_INPUTS = ['package.json', 'assets', 'locales', 'plugins']
const WIDGET_TARGET = 'ExpoWidgetsTarget'
const APP_GROUPS_KEY = 'com.apple.security.application-groups'

/** Replaces the one in app.config.ts, to show that every identifier follows it. */
const BUNDLE_IDENTIFIER = 'org.test.pets'

const projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'pawrasol-prebuild-'))

before(() => {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(input, path.join(projectRoot, input), { recursive: true })
  }
  fs.writeFileSync(
    path.join(projectRoot, 'app.config.ts'),
    fs
      .readFileSync('app.config.ts', 'utf8')
      .replace(/(?<=BUNDLE_IDENTIFIER = ')[^']+/, BUNDLE_IDENTIFIER)
  )
  fs.symlinkSync(
    path.resolve('node_modules'),
    path.join(projectRoot, 'node_modules')
  )
  execFileSync(
    'npx',
    ['expo', 'prebuild', '--platform', 'ios', '--no-install'],
    {
      cwd: projectRoot,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
      stdio: 'pipe'
    }
  )
})

after(() => fs.rmSync(projectRoot, { recursive: true }))

/** @param {string} file A path inside ios/. */
function readText(file) {
  return fs.readFileSync(path.join(projectRoot, 'ios', file), 'utf8')
}

function readPlist(file) {
  return { ...plist.parse(readText(file)) }
}

function readInfoPlist() {
  return readPlist('Pawrasol/Info.plist')
}

function readTarget(targetName) {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot)
  const targetUuid = project.findTargetKey(targetName)
  const readSetting = (name) =>
    project.getBuildProperty(name, 'Release', targetName).replaceAll('"', '')
  return {
    bundleIdentifier: readSetting('PRODUCT_BUNDLE_IDENTIFIER'),
    deviceFamily: readSetting('TARGETED_DEVICE_FAMILY'),
    phaseNames: project
      .pbxTargetByName(targetName)
      .buildPhases.map(({ comment }) => comment),
    resourceNames: project
      .pbxResourcesBuildPhaseObj(targetUuid)
      .files.map(({ comment }) => comment.replace(' in Resources', ''))
  }
}

test('both targets take their identifier from BUNDLE_IDENTIFIER', () => {
  assert.equal(readTarget('Pawrasol').bundleIdentifier, BUNDLE_IDENTIFIER)
  assert.equal(
    readTarget(WIDGET_TARGET).bundleIdentifier,
    `${BUNDLE_IDENTIFIER}.widget`
  )
})

test('the app runs on iPhone and iPad', () => {
  assert.equal(readTarget('Pawrasol').deviceFamily, '1,2')
})

test('the app has the iCloud and app group entitlements, and none for push', () => {
  const containers = [`iCloud.${BUNDLE_IDENTIFIER}`]
  assert.deepEqual(readPlist('Pawrasol/Pawrasol.entitlements'), {
    [APP_GROUPS_KEY]: [`group.${BUNDLE_IDENTIFIER}`],
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.icloud-container-identifiers': containers,
    'com.apple.developer.ubiquity-container-identifiers': containers
  })
})

test('the widget has only the app group entitlement', () => {
  assert.deepEqual(
    readPlist(`${WIDGET_TARGET}/${WIDGET_TARGET}.entitlements`),
    {
      [APP_GROUPS_KEY]: [`group.${BUNDLE_IDENTIFIER}`]
    }
  )
})

for (const [key, expected] of Object.entries({
  CFBundleDisplayName: 'Pawrasol',
  CFBundleLocalizations: ['en', 'fr'],
  ExpoWidgetsAppGroupIdentifier: `group.${BUNDLE_IDENTIFIER}`,
  ITSAppUsesNonExemptEncryption: false,
  NSMicrophoneUsageDescription: undefined,
  RCTAsyncStorageExcludeFromBackup: false,
  UIBackgroundModes: undefined,
  UIStatusBarStyle: 'UIStatusBarStyleLightContent',
  UIUserInterfaceStyle: 'Automatic'
})) {
  test(`${key} is ${expected}`, () => {
    assert.deepEqual(readInfoPlist()[key], expected)
  })
}

test('the app opens pawrasol URLs', () => {
  const [{ CFBundleURLSchemes }] = readInfoPlist().CFBundleURLTypes
  assert.ok(CFBundleURLSchemes.includes('pawrasol'))
})

test('the icon and the splash image are in the asset catalog', () => {
  for (const asset of ['AppIcon.appiconset', 'SplashScreenLogo.imageset']) {
    assert.match(
      readText(`Pawrasol/Images.xcassets/${asset}/Contents.json`),
      /\.png/
    )
  }
})

for (const language of ['en', 'fr']) {
  test(`the camera and photo permissions have text in ${language}`, () => {
    const strings = readText(
      `Pawrasol/Supporting/${language}.lproj/InfoPlist.strings`
    )
    assert.match(strings, /^NSCameraUsageDescription = "Pawrasol /m)
    assert.match(strings, /^NSPhotoLibraryUsageDescription = "Pawrasol /m)
  })
}

// The build phase removes the description only while it has the launcher's text.
test('a Release build strips the local network keys of the development launcher', () => {
  const { phaseNames } = readTarget('Pawrasol')
  const { NSBonjourServices, NSLocalNetworkUsageDescription } = readInfoPlist()
  assert.match(phaseNames.join(), /Strip Local Network Keys for Release/)
  assert.match(NSLocalNetworkUsageDescription, /Expo Dev Launcher/)
  assert.deepEqual(NSBonjourServices, ['_expo._tcp'])
})

for (const targetName of ['Pawrasol', WIDGET_TARGET]) {
  test(`${targetName} bundles a privacy manifest without tracking or collected data`, () => {
    const manifest = readPlist(`${targetName}/PrivacyInfo.xcprivacy`)
    assert.equal(manifest.NSPrivacyTracking, false)
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, [])
    assert.ok(
      readTarget(targetName).resourceNames.includes('PrivacyInfo.xcprivacy')
    )
  })
}

test('the app embeds the widget extension', () => {
  const { phaseNames } = readTarget('Pawrasol')
  assert.ok(phaseNames.includes('Embed Foundation Extensions'))
  assert.match(readText(`${WIDGET_TARGET}/index.swift`), /NextDoseWidget\(\)/)
})

test('the widget bundles its gallery text in French', () => {
  assert.match(
    readText(`${WIDGET_TARGET}/fr.lproj/Localizable.strings`),
    /"Next dose" = "Prochaine dose";/
  )
  assert.ok(
    readTarget(WIDGET_TARGET).resourceNames.includes('Localizable.strings')
  )
})

const fs = require('node:fs')
const path = require('node:path')
const { default: plist } = require('@expo/plist')
const { IOSConfig, withXcodeProject } = require('expo/config-plugins')

/** The name that expo-widgets gives to its target, directory and group. */
const TARGET_NAME = 'ExpoWidgetsTarget'

/** @param {Record<string, string>} strings */
function serializeStrings(strings) {
  return Object.entries(strings)
    .map(
      (entry) => `${entry.map((text) => JSON.stringify(text)).join(' = ')};\n`
    )
    .join('')
}

/** Writes a file in the target's directory, and has the target bundle it. */
function addResource({ modRequest, modResults: project }, filepath, contents) {
  const file = path.join(modRequest.platformProjectRoot, TARGET_NAME, filepath)
  fs.mkdirSync(path.dirname(file), { recursive: true })
  fs.writeFileSync(file, contents)

  const targetUuid = project.findTargetKey(TARGET_NAME)
  const { buildPhases } = project.pbxNativeTargetSection()[targetUuid]
  if (!buildPhases.some(({ comment }) => comment === 'Resources')) {
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid)
  }
  const groupName = path.join(TARGET_NAME, path.dirname(filepath))
  IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName)
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    filepath,
    groupName,
    project,
    targetUuid,
    isBuildFile: true
  })
}

/**
 * Gives the widget extension what expo-widgets leaves out: translations of its
 * text in the widget gallery, and the app's privacy manifest.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{
 *   stringsByLanguage: Record<string, Record<string, string>>
 * }>}
 */
module.exports = (config, { stringsByLanguage }) =>
  withXcodeProject(config, (modConfig) => {
    for (const [language, strings] of Object.entries(stringsByLanguage)) {
      addResource(
        modConfig,
        `${language}.lproj/Localizable.strings`,
        serializeStrings(strings)
      )
    }
    addResource(
      modConfig,
      'PrivacyInfo.xcprivacy',
      plist.build(config.ios.privacyManifests)
    )
    return modConfig
  })

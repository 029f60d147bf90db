// Checks the local Expo modules without a Swift compiler: syntax, not types.
const assert = require('node:assert/strict')
const { execFileSync } = require('node:child_process')
const fs = require('node:fs')
const path = require('node:path')
const { test } = require('node:test')
const swift = require('@ast-grep/lang-swift')
const { parse, registerDynamicLanguage } = require('@ast-grep/napi')

registerDynamicLanguage({ swift })

/** @param {string} directory */
function listSwiftFiles(directory) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((file) => file.endsWith('.swift'))
    .map((file) => path.join(directory, file))
}

/** The parser reports a missing token as a node without text, not as ERROR. */
function listErrorLines(node) {
  return node.kind() === 'ERROR' || node.text() === ''
    ? [node.range().start.line + 1]
    : node.children().flatMap(listErrorLines)
}

/** @param {string} source */
function findSyntaxErrors(source) {
  return listErrorLines(parse('swift', source).root())
}

test('the syntax check finds a missing brace', () => {
  assert.notDeepEqual(findSyntaxErrors('class A {\n  func b() {\n}\n'), [])
})

for (const file of listSwiftFiles('modules')) {
  test(`${file} has no syntax error`, () => {
    const errorLines = findSyntaxErrors(fs.readFileSync(file, 'utf8'))
    assert.deepEqual(errorLines, [], `Syntax errors on lines ${errorLines}`)
  })
}

const { modules: linkedModules } = JSON.parse(
  execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'],
    { encoding: 'utf8' }
  )
)

for (const entry of fs.readdirSync('modules', { withFileTypes: true })) {
  if (!entry.isDirectory()) continue
  test(`modules/${entry.name} autolinks a class that it declares`, () => {
    const linked = linkedModules.find(
      ({ packageName }) => packageName === entry.name
    )
    assert.ok(linked?.modules.length, `Autolinking omits "${entry.name}"`)
    const source = listSwiftFiles(linked.pods[0].podspecDir)
      .map((file) => fs.readFileSync(file, 'utf8'))
      .join('\n')
    for (const { class: className } of linked.modules) {
      assert.match(source, new RegExp(`public (final )?class ${className}\\b`))
    }
  })
}

test('the development launcher links only into Debug builds', () => {
  const launcher = linkedModules.find(
    ({ packageName }) => packageName === 'expo-dev-launcher'
  )
  assert.equal(launcher.debugOnly, true)
})

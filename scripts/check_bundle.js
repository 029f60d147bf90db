// Exports the iOS bundle, and checks its size and that it has no dev module.
const assert = require('node:assert/strict')
const { execFileSync } = require('node:child_process')
const fs = require('node:fs')
const os = require('node:os')
const path = require('node:path')

const MAX_EXPORT_BYTES = 7_000_000

/** @param {string} directory */
function listFiles(directory) {
  return fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
}

/** @param {string[]} files */
function sumFileSizes(files) {
  return files.reduce((total, file) => total + fs.statSync(file).size, 0)
}

const outputDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), 'pawrasol-export-')
)
try {
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      '--platform',
      'ios',
      '--source-maps',
      '--output-dir',
      outputDirectory
    ],
    { stdio: 'inherit' }
  )
  const files = listFiles(outputDirectory)
  const sourceMapFile = files.find((file) => file.endsWith('.map'))
  const { sources } = JSON.parse(fs.readFileSync(sourceMapFile, 'utf8'))
  assert.ok(
    sources.includes('/src/app.tsx'),
    'The source map does not list /src/app.tsx'
  )
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|tests|e2e|bench)\//.test(source)),
    [],
    'The iOS bundle contains development modules'
  )

  const byteCount = sumFileSizes(files.filter((file) => file !== sourceMapFile))
  console.log(
    `iOS export: ${byteCount} bytes, ${sources.length} modules, none from dev/`
  )
  assert.ok(
    byteCount <= MAX_EXPORT_BYTES,
    `The iOS export has ${byteCount} bytes; the limit is ${MAX_EXPORT_BYTES}`
  )
} finally {
  fs.rmSync(outputDirectory, { recursive: true })
}

import { existsSync } from 'node:fs'
import path from 'node:path'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Returns CHROMIUM_PATH, or the first Chromium executable on PATH. */
export function getChromiumPath(): string {
  const searchPath: string = process.env.PATH ?? ''
  const candidates = searchPath
    .split(path.delimiter)
    .flatMap((directory) =>
      EXECUTABLE_NAMES.map((name) => path.join(directory, name))
    )
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`
    )
  }
  return executablePath
}

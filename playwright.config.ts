import { defineConfig } from '@playwright/test'
import { getChromiumPath } from './e2e/support/chromium'

const PORT = 8099

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'line',
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    launchOptions: { executablePath: getChromiumPath() }
  },
  projects: [
    { name: 'flows', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts' }
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    // CI stops the file watcher, whose reload badge would show in screenshots.
    env: { BROWSER: 'none', CI: '1' },
    // The first request for the bundle compiles it.
    url: `http://localhost:${PORT}/index.tsx.bundle?platform=web&dev=true`,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000
  }
})

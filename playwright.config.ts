import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_ADDRESS = '127.0.0.1:4173';

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 60_000,
  use: {
    baseURL: `http://${PREVIEW_ADDRESS}`,
    locale: 'ko-KR',
    timezoneId: 'Asia/Seoul',
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: { executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium') },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'bench', testDir: 'bench', timeout: 300_000 },
  ],
  webServer: {
    command: `serve build/preview --listen tcp://${PREVIEW_ADDRESS} --no-clipboard --no-request-logging`,
    url: `http://${PREVIEW_ADDRESS}`,
    env: { NO_UPDATE_CHECK: '1' },
  },
});

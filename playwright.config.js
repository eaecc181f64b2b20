import {execSync} from 'node:child_process';
import {defineConfig} from '@playwright/test';
import {API_URL, APP_URL, PORTS, STAND_IN_URL} from './e2e/support/addresses';

const TIMEZONE = 'Asia/Ulaanbaatar';
// Tests also run the app's database code in Node, which must agree with the browser on dates.
process.env.TZ = TIMEZONE;

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium-headless-shell || command -v chromium')
    .toString()
    .trim();

const createServerConfig = (command, url) => ({
  command: `poetry run ${command}`,
  cwd: 'server',
  env: {DEV_PORT: String(PORTS.bundler)},
  url,
  timeout: 180000,
  reuseExistingServer: !process.env.CI,
  gracefulShutdown: {signal: 'SIGINT', timeout: 20000},
});

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  reporter: 'list',
  timeout: 120000,
  expect: {timeout: 30000},
  use: {
    baseURL: APP_URL,
    viewport: {width: 390, height: 844},
    timezoneId: TIMEZONE,
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: chromiumPath, args: ['--disable-gpu']},
  },
  projects: [
    {name: 'app', testIgnore: '**/screenshots/**'},
    {
      name: 'screenshots',
      testMatch: '**/screenshots/*.spec.js',
      timeout: 600000,
    },
    {name: 'bench', testDir: 'bench', timeout: 1800000},
  ],
  webServer: [
    createServerConfig('python -m dev.e2e_server', `${API_URL}/health`),
    createServerConfig(
      `uvicorn dev.stand_in.main:app --port ${PORTS.standIn} --log-level warning`,
      STAND_IN_URL,
    ),
    {
      command: `sirv dev/dist --host 127.0.0.1 --port ${PORTS.bundler} --single --quiet`,
      url: APP_URL,
    },
  ],
});

import {execFileSync, spawn, type ChildProcess} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {chromium, type Browser, type Page} from 'playwright-core';
import type {Scenario} from './Scenario';

export interface PhoneSize {
  width: number;
  height: number;
  insets: {top: number; bottom: number};
}

export const PHONE_SIZES = {
  small: {width: 320, height: 568, insets: {top: 20, bottom: 0}},
  medium: {width: 390, height: 844, insets: {top: 47, bottom: 34}},
  large: {width: 430, height: 932, insets: {top: 59, bottom: 34}},
} satisfies Record<string, PhoneSize>;

const DEFAULT_TIME = '2027-01-11T09:41:00+01:00';
const VITE_PATH = 'node_modules/vite/bin/vite.js';
// Each run has its own output directory and port, so runs need no lock against each other.
const VITE_ARGUMENTS = ['--config', 'dev/vite.config.mts', '--bypass-lock'];

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim()
  );
}

function waitForAddress(server: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    server.stdout?.on('data', chunk => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(String(chunk));
      if (address) {
        resolve(address[0]);
      }
    });
    server.on('exit', exitCode =>
      reject(new Error(`The preview server exited with code ${exitCode}`)),
    );
  });
}

function createStorageItems({
  time = DEFAULT_TIME,
  storedState = {},
  previewSettings = {},
}: Scenario) {
  const settings = {
    clockOffsetMs: Date.parse(time) - Date.now(),
    ...previewSettings,
  };
  return [
    ...Object.entries(storedState).map(([name, fields]) => ({
      name,
      value: JSON.stringify({version: 1, fields}),
    })),
    ...Object.entries(settings).map(([name, value]) => ({
      name: `preview.${name}`,
      value: JSON.stringify(value),
    })),
  ];
}

/** An optimized build of the preview, served on loopback and opened in headless Chromium. */
export class PreviewBrowser {
  /** Uncaught errors of every page. */
  readonly pageErrors: Error[] = [];

  private constructor(
    readonly address: string,
    private readonly browser: Browser,
    private readonly server: ChildProcess,
    private readonly outputDirectory: string,
  ) {}

  static async start(): Promise<PreviewBrowser> {
    const outputDirectory = mkdtempSync(join(tmpdir(), 'preview-'));
    const viteArguments = [...VITE_ARGUMENTS, '--outDir', outputDirectory];
    const env = {...process.env, NODE_ENV: 'production', NO_COLOR: '1'};
    execFileSync(
      'node',
      [
        VITE_PATH,
        'build',
        ...viteArguments,
        '--emptyOutDir',
        '--minify=false',
        '--logLevel',
        'error',
      ],
      {env, stdio: 'inherit'},
    );
    const server = spawn(
      'node',
      [VITE_PATH, 'preview', ...viteArguments, '--port', '0'],
      {env, stdio: ['ignore', 'pipe', 'inherit']},
    );
    const address = await waitForAddress(server);
    const browser = await chromium.launch({
      executablePath: findChromium(),
      args: ['--disable-quic'],
    });
    return new PreviewBrowser(address, browser, server, outputDirectory);
  }

  /** Opens a fresh installation. `preparePage` runs before the app loads. */
  async openScenario(
    scenario: Scenario,
    {
      size = PHONE_SIZES.medium,
      scale = 1,
      preparePage,
    }: {
      size?: PhoneSize;
      scale?: number;
      preparePage?(page: Page): Promise<unknown>;
    } = {},
  ): Promise<Page> {
    const page = await this.browser.newPage({
      viewport: {width: size.width, height: size.height},
      deviceScaleFactor: scale,
      timezoneId: 'Europe/Berlin',
      storageState: {
        cookies: [],
        origins: [
          {origin: this.address, localStorage: createStorageItems(scenario)},
        ],
      },
    });
    page.setDefaultTimeout(20_000);
    page.on('pageerror', error => this.pageErrors.push(error));
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: size.insets,
    });
    await preparePage?.(page);
    await page.goto(this.address);
    await scenario.act?.(page);
    return page;
  }

  async stop(): Promise<void> {
    await this.browser.close();
    this.server.kill();
    rmSync(this.outputDirectory, {recursive: true});
  }
}

import type { TFunction } from 'i18next';
import type { Browser, Locator, Page } from 'playwright-core';
import type { PushMessage } from '../../src/domain/push-message';
import type { Language } from '../../src/domain/schemas/language';
import { getTranslator } from '../../src/i18n/translator';
import type { PreviewState } from '../browser/preview-api';
import {
  type PreviewSettings,
  SETTINGS_KEY,
} from '../browser/preview-settings';
import type { ReceivedPush } from '../FakePush';

const ACTION_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 50;

export interface PreviewPageOptions {
  language?: Language;
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  deviceScaleFactor?: number;
  /** The device time at the start. The clock keeps running. */
  now?: number;
  settings?: Partial<PreviewSettings>;
}

type Name = string | RegExp;

/** One phone in Chromium. A string `name` or `text` must match exactly. */
export class PreviewPage {
  readonly page: Page;
  /** Translates into the phone's language. */
  readonly t: TFunction;
  /** Uncaught exceptions. */
  readonly pageErrors: Error[] = [];
  /** Includes what the app passed to its logger. */
  readonly consoleErrors: string[] = [];

  constructor(page: Page, language: Language) {
    this.page = page;
    this.t = getTranslator(language).t;
    page.on('pageerror', error => this.pageErrors.push(error));
    page.on('console', message => {
      if (message.type() === 'error') {
        this.consoleErrors.push(message.text());
      }
    });
  }

  /** Ignores the screens below the current one, which stay in the document. */
  getByText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async waitForText(text: Name): Promise<void> {
    await this.getByText(text).first().waitFor();
  }

  /** Presses the first button with that name. */
  async pressButton(name: Name): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).first().click();
  }

  async pressText(text: Name): Promise<void> {
    await this.getByText(text).first().click();
  }

  async fillField(label: Name, text: string): Promise<void> {
    await this.page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .fill(text);
  }

  getTab(name: string): Locator {
    return this.page.getByRole('tab', { name }).last();
  }

  async openTab(name: string): Promise<void> {
    await this.getTab(name).click();
  }

  /** Scrolls what lies under the middle of the screen. `distance` is in points. */
  async scrollBy(distance: number): Promise<void> {
    const { width = 0, height = 0 } = this.page.viewportSize() ?? {};
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, distance);
  }

  /** Rejects at once if the page throws while it starts. */
  async waitForDevice(): Promise<void> {
    const deadline = Date.now() + ACTION_TIMEOUT_MS;
    while (!(await this.page.evaluate(() => 'preview' in window))) {
      if (this.pageErrors.length > 0 || Date.now() > deadline) {
        const stacks = this.pageErrors.map(error => error.stack).join('\n');
        throw new Error(`The preview did not start.\n${stacks}`);
      }
      await this.page.waitForTimeout(POLL_INTERVAL_MS);
    }
  }

  /** Kills and cold-starts the app. Storage, files and settings stay. */
  async restartApp(): Promise<void> {
    await this.page.reload();
    await this.waitForDevice();
  }

  getState(): Promise<PreviewState> {
    return this.page.evaluate(() => window.preview.getState());
  }

  updateSettings(changes: Partial<PreviewSettings>): Promise<void> {
    return this.page.evaluate(
      value => window.preview.updateSettings(value),
      changes,
    );
  }

  goOffline(): Promise<void> {
    return this.updateSettings({ networkMode: 'offline' });
  }

  goOnline(): Promise<void> {
    return this.updateSettings({ networkMode: 'online' });
  }

  advanceClock(durationMs: number): Promise<void> {
    return this.page.evaluate(
      value => window.preview.advanceClock(value),
      durationMs,
    );
  }

  receivePendingPushes(): Promise<ReceivedPush[]> {
    return this.page.evaluate(() => window.preview.receivePendingPushes());
  }

  deliverPush(message: PushMessage): Promise<void> {
    return this.page.evaluate(
      value => window.preview.deliverPush(value),
      message,
    );
  }

  openPush(message: PushMessage): Promise<void> {
    return this.page.evaluate(value => window.preview.openPush(value), message);
  }

  close(): Promise<void> {
    return this.page.context().close();
  }
}

/** Opens the preview at `previewUrl` on a new phone with empty storage. */
export async function openPreviewPage(
  browser: Browser,
  previewUrl: string,
  {
    language = 'en',
    viewport = { width: 390, height: 844 },
    now = Date.now(),
    settings,
    ...displayOptions
  }: PreviewPageOptions = {},
): Promise<PreviewPage> {
  const initialSettings: Partial<PreviewSettings> = {
    clockOffsetMs: now - Date.now(),
    isPushPolled: false,
    ...settings,
  };
  const context = await browser.newContext({
    ...displayOptions,
    viewport,
    locale: language,
    timezoneId: 'Europe/Berlin',
    storageState: {
      cookies: [],
      origins: [
        {
          origin: previewUrl,
          localStorage: [
            { name: SETTINGS_KEY, value: JSON.stringify(initialSettings) },
          ],
        },
      ],
    },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const app = new PreviewPage(await context.newPage(), language);
  await app.page.goto(`${previewUrl}/?frame=off`);
  await app.waitForDevice();
  return app;
}

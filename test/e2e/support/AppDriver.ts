import { AxeBuilder } from '@axe-core/playwright';
import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';

import type { ScenarioName } from '@/dev/scenarios/scenarios';

/** A Friday morning. The page's clock starts here and then runs normally. */
const START_TIME = '2027-01-08T09:41:00Z';
const LAUNCH_TIMEOUT_MS = 120_000;
const ANIMATION_DURATION_MS = 500;
/** Longer than the input lock after an answer, and than the save delay. */
const SETTLE_DURATION_MS = 1_000;
const SWIPE_DISTANCE = 110;
const MAX_SCROLL_DISTANCE = 10_000;

const DEVICES = {
  phone: { viewport: { width: 393, height: 852 }, insets: { top: 59, bottom: 34 }, fileSuffix: '' },
  smallPhone: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 }, fileSuffix: '-320' },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 }, fileSuffix: '-ipad' },
};

type DeviceName = keyof typeof DEVICES;

export const ALL_DEVICES = Object.keys(DEVICES) as DeviceName[];

/** Drives the dev entry's browser preview. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async openScenario(scenario: ScenarioName, path = '/'): Promise<void> {
    await this.emulateDevice('phone');
    await this.page.clock.install({ time: START_TIME });
    await this.page.goto(`${path}${path.includes('?') ? '&' : '?'}scenario=${scenario}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async pressTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async pressMenuItem(label: string): Promise<void> {
    const item = this.page.getByTestId('menu').getByText(label, { exact: true });
    const itemHandle = await item.elementHandle();
    await item.click();
    await itemHandle?.waitForElementState('hidden');
  }

  async pressOverflowItem(label: string): Promise<void> {
    await this.pressButton('More');
    await this.pressMenuItem(label);
  }

  async waitUntilSettled(): Promise<void> {
    await this.page.waitForTimeout(SETTLE_DURATION_MS);
  }

  async waitForToastToClose(message: string | RegExp): Promise<void> {
    await this.page.getByText(message).waitFor();
    await this.page.getByText(message).waitFor({ state: 'hidden' });
  }

  /** Uses the wheel, because a virtualized list has no element to scroll to. */
  async scrollToEnd(): Promise<void> {
    const { width, height } = DEVICES.phone.viewport;
    await this.waitUntilSettled();
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, MAX_SCROLL_DISTANCE);
  }

  /** Waits for the input lock to end, because Playwright scrolls the page when it retries a click. */
  async pressFirstChoice(): Promise<void> {
    await this.page.getByTestId('choice').first().click();
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
  }

  async runDevAction(label: string): Promise<void> {
    await this.pressButton('Dev panel');
    await this.pressMenuItem(label);
  }

  /** Drags the row that contains `target` until its action is revealed, and keeps the pointer down. */
  async dragRow(target: Locator, direction: 'left' | 'right'): Promise<void> {
    await target.scrollIntoViewIfNeeded();
    const box = await target.boundingBox();
    if (!box) throw new Error(`Cannot drag ${target}: it is not visible`);
    const x = DEVICES.phone.viewport.width / 2;
    const y = box.y + box.height / 2;
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x + (direction === 'left' ? -SWIPE_DISTANCE : SWIPE_DISTANCE), y, {
      steps: 20,
    });
    // On iOS the pan gesture cancels the row's press. In the browser, a window blur does.
    await this.page.evaluate(() => window.dispatchEvent(new Event('blur')));
  }

  async swipeRow(target: Locator, direction: 'left' | 'right'): Promise<void> {
    await this.dragRow(target, direction);
    await this.page.mouse.up();
  }

  /** Saves `screenshots/<name>-<light|dark>.png` for each device, and checks the state with axe in both themes. */
  async captureScreen(name: string, deviceNames: DeviceName[] = ['phone']): Promise<void> {
    for (const deviceName of deviceNames) {
      await this.emulateDevice(deviceName);
      await this.forEachColorScheme((colorScheme) =>
        this.page.screenshot({
          path: `screenshots/${name}${DEVICES[deviceName].fileSuffix}-${colorScheme}.png`,
          style: '[aria-label="Dev panel"] { visibility: hidden } * { outline: none !important }',
        }),
      );
    }
    await this.emulateDevice('phone');
    await this.forEachColorScheme(async (colorScheme) => {
      // A toast that is fading out fails the contrast rule, so only a lasting violation counts.
      await expect
        .poll(() => this.findSeriousViolations(), `axe violations in ${name}-${colorScheme}`)
        .toEqual([]);
    });
  }

  private async forEachColorScheme(callback: (colorScheme: string) => Promise<unknown>): Promise<void> {
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.evaluate(() => document.fonts.ready);
      await this.page.waitForTimeout(ANIMATION_DURATION_MS);
      await callback(colorScheme);
    }
  }

  private async emulateDevice(deviceName: DeviceName): Promise<void> {
    const { viewport, insets } = DEVICES[deviceName];
    await this.page.setViewportSize(viewport);
    await this.session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  private async findSeriousViolations(): Promise<string[]> {
    // The document belongs to the preview, not to the app.
    const { violations } = await new AxeBuilder({ page: this.page }).disableRules('document-title').analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`));
  }
}

import { expect, type Locator, type Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';

import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS } from '@/logic/DoubleTapFilter';

const HOLD_DURATION_MS = 650;
/** A sheet that is still sliding in moves its controls by up to this much. */
const SHEET_MOTION_MARGIN = 30;

type ControlRole =
  'button' | 'radio' | 'checkbox' | 'switch' | 'tab' | 'link' | 'textbox' | 'heading' | 'img';

/** Operates the app by touch, through roles and labels, and counts the gestures. */
export class AppDriver {
  gestureCount = 0;
  private previousTap = { x: 0, y: 0, epochMs: 0 };

  constructor(readonly page: Page) {}

  getControl(role: ControlRole, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Waits first if the app would read this tap as the second half of a double tap. */
  async tapLocator(locator: Locator): Promise<void> {
    const { x, y } = await this.getCenter(locator);
    if (
      Math.hypot(x - this.previousTap.x, y - this.previousTap.y) <=
      DOUBLE_TAP_RADIUS + SHEET_MOTION_MARGIN
    ) {
      await this.page.waitForTimeout(
        Math.max(0, this.previousTap.epochMs + DOUBLE_TAP_INTERVAL_MS - Date.now()),
      );
    }
    await locator.tap();
    this.recordTap(x, y);
  }

  recordTap(x: number, y: number): void {
    this.previousTap = { x, y, epochMs: Date.now() };
    this.gestureCount += 1;
  }

  tapControl(role: ControlRole, name: string | RegExp): Promise<void> {
    return this.tapLocator(this.getControl(role, name));
  }

  async tapButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.tapControl('button', name);
  }

  /** Drags by `distanceX` and holds before releasing, because Chromium drops the tap that follows a fling. */
  private async dragLocator(locator: Locator, distanceX: number): Promise<void> {
    await locator.tap({ trial: true });
    const { x, y } = await this.getCenter(locator);
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    for (let offset = 10; offset <= Math.abs(distanceX); offset += 10) {
      const touchPoints = [{ x: x + Math.sign(distanceX) * offset, y }];
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    }
    await this.page.waitForTimeout(HOLD_DURATION_MS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
    this.gestureCount += 1;
  }

  longPressLocator(locator: Locator): Promise<void> {
    return this.dragLocator(locator, 0);
  }

  swipeLocatorLeft(locator: Locator): Promise<void> {
    return this.dragLocator(locator, -140);
  }

  fillField(label: string, text: string): Promise<void> {
    return this.getControl('textbox', label).fill(text);
  }

  async enterTeamNames(teamAName: string, teamBName: string): Promise<void> {
    await this.fillField('Team A name', teamAName);
    await this.fillField('Team B name', teamBName);
  }

  async startMatch(teamAName: string, teamBName: string): Promise<void> {
    await this.tapButtons('New match');
    await this.enterTeamNames(teamAName, teamBName);
    await this.tapButtons('Start');
    await this.waitForScore(teamAName, 0);
  }

  async endFirstHalf(): Promise<void> {
    await this.tapButtons('End period', 'End first half', 'End break');
  }

  async finishMatch(): Promise<void> {
    await this.tapButtons('End period', /^Finish/);
    await this.getControl('button', 'Share').waitFor();
  }

  async reloadScoreboard(): Promise<void> {
    await this.page.waitForURL('**/live');
    await this.page.reload();
  }

  async readScore(teamName: string): Promise<number> {
    return Number(await this.getScore(teamName).textContent());
  }

  async waitForScore(teamName: string, expectedScore: number): Promise<void> {
    await expect(this.getScore(teamName)).toHaveText(String(expectedScore));
  }

  private getScore(teamName: string): Locator {
    return this.page.getByLabel(new RegExp(`^${escapeRegExp(teamName)} score \\d+$`));
  }

  async getCenter(locator: Locator): Promise<{ x: number; y: number }> {
    return locator.evaluate((element) => {
      element.scrollIntoView({ block: 'nearest' });
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    });
  }
}

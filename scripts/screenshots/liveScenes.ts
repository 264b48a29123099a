import type { AppDriver } from '../preview/AppDriver';

import { createMatchScene, createTapSequence, type Scene } from './scene';
import { SCENE_MATCHES } from './sceneData';

const { secondHalf, lastDefender, cards, longNamesLive, otherScriptsLive } = SCENE_MATCHES;

/** Taps a button of the portrait scoreboard, which landscape has in its menu. */
async function tapScoreboardButton(driver: AppDriver, name: string | RegExp): Promise<void> {
  await driver.getControl('button', 'Undo').waitFor();
  if (!(await driver.getControl('button', name).isVisible())) await driver.tapButtons('Match menu');
  await driver.tapButtons(name);
}

const successfulRaidScene = createMatchScene(secondHalf, async (driver) => {
  await driver.tapButtons('Start', /^Raid/);
  await driver.tapControl('radio', /Arjun/);
  await driver.tapControl('checkbox', /Ajay/);
  await driver.tapControl('checkbox', /Selva/);
  await driver.tapControl('switch', 'Bonus');
});

export const LIVE_SCENES: Record<string, Scene> = {
  'live-running': { ...createMatchScene(secondHalf, createTapSequence('Start')), landscape: true },
  'live-first-raid': createMatchScene(SCENE_MATCHES.autoNamed),
  'live-large-text': { ...createMatchScene(secondHalf), fontScale: 1.2 },
  'live-not-saved': createMatchScene(secondHalf, async (driver) => {
    await driver.page.evaluate('Storage.prototype.setItem = null');
    await driver.tapButtons('Undo');
  }),
  'live-do-or-die': createMatchScene(SCENE_MATCHES.doOrDie),
  'live-lona': {
    ...createMatchScene(lastDefender, async (driver) => {
      await driver.tapButtons(/^Raid/);
      await driver.tapControl('radio', /Arjun/);
      await driver.tapControl('checkbox', /Rohit/);
      await driver.tapButtons(/^Confirm/);
    }),
    landscape: true,
  },
  'live-cards': { ...createMatchScene(cards), landscape: true },
  'live-swapped-sides': createMatchScene(secondHalf, createTapSequence('Match menu', 'Swap sides')),
  'live-break': { ...createMatchScene(SCENE_MATCHES.inBreak), landscape: true },
  'live-overtime': createMatchScene(SCENE_MATCHES.inOvertime),
  'live-tie-break': { ...createMatchScene(SCENE_MATCHES.inTieBreak), landscape: true },
  'live-long-names': { ...createMatchScene(longNamesLive), landscape: true },
  'live-other-scripts': createMatchScene(otherScriptsLive),
  'raid-no-raider': createMatchScene(SCENE_MATCHES.autoNamed, createTapSequence(/^Raid/)),
  'raid-successful': { ...successfulRaidScene, landscape: true },
  'raid-large-text': { ...successfulRaidScene, fontScale: 1.2 },
  'raid-tackled': createMatchScene(secondHalf, async (driver) => {
    await driver.tapButtons('Start', /^Arjun/);
    await driver.tapControl('radio', 'Failed');
    await driver.tapControl('checkbox', /Gurpal/);
  }),
  'raid-stepped-out': createMatchScene(lastDefender, createTapSequence(/^Arjun/, 'Stepped out')),
  'raid-long-names': createMatchScene(longNamesLive, async (driver) => {
    await driver.tapButtons(/^Raid/);
    await driver.tapLocator(driver.page.getByRole('radio', { name: /^Raider/, disabled: false }).first());
    for (const defender of await driver.page.getByRole('checkbox', { disabled: false }).all()) {
      await driver.tapLocator(defender);
    }
  }),
  'raid-other-scripts': createMatchScene(otherScriptsLive, createTapSequence(/^Raid/)),
  'sheet-timeout': {
    ...createMatchScene(secondHalf, (driver) => tapScoreboardButton(driver, /^Timeout for Tigers/)),
    landscape: true,
  },
  'sheet-squads': {
    ...createMatchScene(secondHalf, async (driver) => {
      await tapScoreboardButton(driver, 'Squads');
      await driver.tapControl('checkbox', /Pranav/);
      await driver.tapControl('checkbox', /Dev/);
    }),
    landscape: true,
  },
  'sheet-squads-running': createMatchScene(cards, createTapSequence('Start', 'Squads')),
  'sheet-squads-long-names': createMatchScene(longNamesLive, createTapSequence('Squads')),
  'sheet-time-up': createMatchScene(SCENE_MATCHES.timeUp),
  'sheet-time-up-level': { ...createMatchScene(SCENE_MATCHES.timeUpLevel), landscape: true },
  'sheet-end-early': createMatchScene(SCENE_MATCHES.unstarted, createTapSequence('End period')),
  'sheet-menu': { ...createMatchScene(secondHalf, createTapSequence('Match menu')), landscape: true },
  'sheet-technical-point': createMatchScene(secondHalf, createTapSequence('Match menu', 'Technical point')),
  'sheet-card': createMatchScene(secondHalf, async (driver) => {
    await driver.tapButtons('Match menu', 'Show a card');
    await driver.tapControl('radio', 'Yellow');
    await driver.tapControl('checkbox', /Kiran/);
  }),
  'sheet-suspension': createMatchScene(cards, createTapSequence(/^Dev/)),
  'sheet-toss': createMatchScene(SCENE_MATCHES.awaitingToss, createTapSequence('Enter toss')),
  'sheet-corrections': createMatchScene(secondHalf, createTapSequence('Match menu', 'Corrections')),
  'sheet-clock': {
    ...createMatchScene(secondHalf, createTapSequence('Match menu', 'Corrections', 'Set the clock')),
    keyboard: true,
  },
  'sheet-clock-closed-keyboard': {
    ...createMatchScene(secondHalf, createTapSequence('Match menu', 'Corrections', 'Set the clock')),
    landscape: true,
  },
  'sheet-move-player': createMatchScene(
    secondHalf,
    createTapSequence('Match menu', 'Corrections', 'Move a player'),
  ),
  'sheet-log': {
    ...createMatchScene(SCENE_MATCHES.inOvertime, createTapSequence('Match menu', 'Raid log')),
    landscape: true,
  },
  'sheet-edit-review': createMatchScene(secondHalf, async (driver) => {
    await driver.tapButtons('Match menu', 'Raid log', /Rohit touched/);
    await driver.tapControl('switch', 'Bonus');
    await driver.tapButtons(/^Review/);
  }),
  'sheet-edit-refused': createMatchScene(secondHalf, async (driver) => {
    await driver.tapButtons('Match menu', 'Raid log', /Arjun touched/);
    await driver.tapControl('checkbox', /Rohit/);
    await driver.tapButtons(/^Review/);
  }),
  'sheet-abandon': createMatchScene(secondHalf, createTapSequence('Match menu', 'Abandon match')),
};

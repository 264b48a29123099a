import capitalize from 'lodash/capitalize';
import escapeRegExp from 'lodash/escapeRegExp';

import type { AppDriver } from '../preview/AppDriver';
import type { RecordedInput, RecordedMatch, RecordedRaid } from '../replay/recordedMatch';

/** Matches an accessibility label that starts with `text`, followed by a comma or the end. */
function createLabelPattern(text: string): RegExp {
  return new RegExp(`^${escapeRegExp(text)}(,|$)`);
}

async function enterRaid(driver: AppDriver, raid: RecordedRaid): Promise<void> {
  const raiderChip = driver.getControl('button', createLabelPattern(raid.raider));
  await raiderChip.waitFor();
  const isEmpty = !raid.raiderOut && !raid.bonus && raid.defendersOut.length === 0;
  if (isEmpty && !(await driver.getControl('button', /^Do-or-die/).isVisible())) {
    return driver.longPressLocator(raiderChip);
  }

  await driver.tapLocator(raiderChip);
  if (raid.raiderOut && !raid.raiderSelfOut) await driver.tapControl('radio', 'Failed');
  if (raid.tackler) await driver.tapControl('checkbox', createLabelPattern(`Tackled by: ${raid.tackler}`));
  if (raid.bonus) await driver.tapControl('switch', 'Bonus');
  if (raid.selfOutCount > 0 || raid.raiderSelfOut) await driver.tapButtons('Stepped out');
  for (const [index, defender] of raid.defendersOut.entries()) {
    await driver.tapControl(
      'checkbox',
      createLabelPattern(`${index < raid.touchedCount ? 'Touched' : 'Stepped out'}: ${defender}`),
    );
  }
  if (raid.raiderSelfOut) await driver.tapControl('switch', 'Raider stepped out');
  await driver.tapButtons(/^Confirm/);
}

export async function enterInput(
  driver: AppDriver,
  { teams }: RecordedMatch,
  input: RecordedInput,
): Promise<void> {
  switch (input.type) {
    case 'RAID':
      return enterRaid(driver, input);
    case 'SUBSTITUTION':
      if (await driver.getControl('button', 'Pause').isVisible()) await driver.tapButtons('Pause');
      await driver.tapButtons('Squads');
      await driver.tapControl('checkbox', createLabelPattern(input.outgoing));
      await driver.tapControl('checkbox', createLabelPattern(input.incoming));
      return driver.tapButtons(`${input.incoming} on for ${input.outgoing}`, 'Close');
    case 'TIMEOUT':
      if (input.team === null) return driver.tapButtons('Match menu', 'Official timeout');
      return driver.tapButtons(createLabelPattern(`Timeout for ${teams[input.team]}`), 'Resume');
    case 'TECHNICAL_POINT':
      for (let point = 0; point < input.points; point += 1) {
        await driver.tapButtons('Match menu', 'Technical point', teams[input.team]);
      }
      return;
    case 'CARD':
      await driver.tapButtons('Match menu', 'Show a card');
      await driver.tapControl('radio', capitalize(input.color));
      if (input.color !== 'GREEN') await driver.tapControl('switch', 'Technical point to the opponents');
      await driver.tapControl('checkbox', createLabelPattern(input.player));
      return driver.tapButtons(/ card: /);
    case 'PERIOD_END':
      return input.period === 'H1' ? driver.endFirstHalf() : driver.finishMatch();
  }
}

import { expect, test } from '@playwright/test';

import { drillCode, importDrill, importReport, reportCode } from '../support/codes';
import { fieldOf, openTab, press, titleOf } from '../support/controls';
import { drawKickScoring } from '../support/drawKickScoring';
import { kickRowsOf, sessionRowsOf } from '../support/historyPage';
import { scrubberOf } from '../support/replayScreen';
import { counterOf, endSession, startSession, summaryKicksOf } from '../support/sessionFlow';
import { readStorage } from '../support/storage';
import { expectNoKicks, install, switchOnCoachMode } from './steps';
import { expectOnlyNumbersStored, inspectStorage, NOTHING_ELSE } from './inspectStorage';

test('check 10: with the network cut, a session and its review work', async ({ page, context }) => {
  const { pose } = await install(page);
  await startSession(page, 'front_snap');
  const failed = [];
  context.on('requestfailed', (request) => failed.push(request.url()));
  await context.setOffline(true);

  await pose.play(drawKickScoring(71, 'front_snap'));
  await expect(counterOf(page, 1)).toBeVisible();
  await endSession(page);
  await summaryKicksOf(page).click();
  await expect(scrubberOf(page)).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Done');
  await openTab(page, 'History');
  await sessionRowsOf(page).click();
  await kickRowsOf(page).click();
  await expect(page.getByTestId('score')).toHaveText('71');
  expect(failed).toEqual([]);
});

test('check 11: deleting the account returns to the tutorial and empties the storage', async ({ page }) => {
  await (await install(page)).train('front_snap', [62, 71]);
  await press(page, 'Done');
  await importDrill(page, drillCode());
  await press(page, 'Close');
  await switchOnCoachMode(page);
  await importReport(page, reportCode());
  await expect
    .poll(async () => [...(await readStorage(page)).keys()].join())
    .toMatch(/drill.*frames.*profile.*session.*student/);

  await openTab(page, 'Profile');
  await press(page, 'Delete account and data');
  await fieldOf(page, 'Type DELETE to confirm').fill('DELETE');
  await press(page, 'Delete everything');
  await expect(titleOf(page)).toHaveText('Prop up your phone');
  expect(await inspectStorage(page)).toEqual({ ...NOTHING_ELSE, records: [] });

  await press(page, 'Skip');
  await expect(page.getByRole('tab', { name: 'Coach' })).toBeHidden();
  await expectNoKicks(page);
});

test('check 12: after a session, storage holds numbers and no image or video', async ({ page }) => {
  await (await install(page)).train('front_snap', [62, 71]);
  await expectOnlyNumbersStored(page, 2);
});

// `npm run screenshots`: captures the README's pictures from the demo data.
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { DEMO_CLIENTS, DEMO_TRAINER } from '../../../dev/demo/people.js';
import { seedDemo } from '../../../dev/demo/seedDemo.js';
import { exitWithError, stopAllProcesses } from '../../../dev/processes/startProcess.js';
import { LAUNCH_OPTIONS, USES_DEV_SERVER } from './environment.js';
import { getButton, getField, getText, openTab } from './locators.js';
import { openAppPage } from './openAppPage.js';
import { startServers } from './startServers.js';

const PROGRAM_TEXT = `Mon - Legs
Squat 4x5 100kg, rest 3 min
RDLs 3x8-10 @ 70, slow on the way down
do the thing from last week
Plank 3x45s
Thu - Upper
Bench 12/10/8 60kg`;

async function capturePage(page, name) {
  const image = await page.screenshot({ style: '[data-testid="dev-panel"] { display: none; }' });
  await sharp(image).png({ palette: true }).toFile(`docs/screenshots/${name}.png`);
}

async function captureTrainerScreens(page) {
  await getText(page, DEMO_CLIENTS[0].name).waitFor();
  await capturePage(page, 'clients');

  await getText(page, DEMO_CLIENTS[0].name).click();
  await getButton(page, 'New program').click();
  await getField(page, 'Program text').fill(PROGRAM_TEXT);
  await getButton(page, 'Parse').click();
  await getButton(page, 'Turn into note').waitFor();
  await capturePage(page, 'review');
}

async function captureClientScreens(page) {
  await openTab(page, 'Progress');
  await getText(page, /^Record:/).waitFor();
  await capturePage(page, 'progress');

  await openTab(page, 'Today');
  await getButton(page, 'Start').click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox', { checked: true }).waitFor();
  await capturePage(page, 'workout');
}

try {
  if (!USES_DEV_SERVER) await startServers();
  await seedDemo(Date.now());
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const options = { deviceScaleFactor: 2 };
  await captureTrainerScreens(await openAppPage(browser, DEMO_TRAINER, options));
  await captureClientScreens(await openAppPage(browser, DEMO_CLIENTS[0], options));
  await browser.close();
  await stopAllProcesses();
  process.exit(0);
} catch (error) {
  await exitWithError(error);
}

import { MS_PER_DAY } from '@chalkpost/domain/dates';
import sharp from 'sharp';
import { renderPhoto, seedPhoto } from '../../dev/seed/photos.js';
import { addFirstPhoto, readClientDocuments } from './support/checkIns.js';
import { chooseDevSetting } from './support/devSettings.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText } from './support/locators.js';

const EXIF_ROTATE_90 = 6;

/** A portrait photo as a camera stores it: sideways, with its orientation and location in EXIF. */
function createCameraPhoto() {
  return sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: EXIF_ROTATE_90 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
}

test.describe('progress photos', { tag: '@between' }, () => {
  test('a photo is stored upright, at 1600 px and without EXIF', async ({ openApp, client }) => {
    const page = await openApp(client, { path: '/check-in' });
    await addFirstPhoto(page, await createCameraPhoto());
    await getButton(page, 'Send check-in').click();

    await expect.poll(() => readClientDocuments(client, 'photos')).toHaveLength(1);
    const [{ bytes }] = await readClientDocuments(client, 'media');
    const { width, height, exif } = await sharp(bytes).metadata();
    expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
  });

  test('a failed upload shows Retry, which works after a restart', async ({ openApp, client }) => {
    const page = await openApp(client, { path: '/check-in' });
    await chooseDevSetting(page, 'Fail uploads');
    await addFirstPhoto(page, (await renderPhoto()).bytes);
    await getButton(page, 'Send check-in').click();
    await expect(getText(page, 'Check-in sent')).toBeVisible();
    const retryBadge = page.getByRole('button', { name: /^Retry: Photo 1/ });
    await retryBadge.waitFor();

    await chooseDevSetting(page, 'Firestore');
    await page.goto('/photos');
    await retryBadge.click();

    await expect.poll(() => readClientDocuments(client, 'photos')).toHaveLength(1);
  });

  test('a trainer compares two photos at full size', async ({ openApp, trainer, client }) => {
    const image = await renderPhoto();
    for (let weeksAgo = 0; weeksAgo <= 13; weeksAgo += 1) {
      await seedPhoto(client, image, Date.now() - weeksAgo * 7 * MS_PER_DAY);
    }
    const page = await openApp(trainer, {
      path: `/clients/${client.linkId}/photos`,
      viewport: { width: 390, height: 2000 },
    });
    const thumbnails = page.getByRole('checkbox', { name: /^Photo 1/ });
    await getButton(page, 'Compare two').click();
    await expect(thumbnails).toHaveCount(12);
    await thumbnails.first().click();
    await getButton(page, 'Show older photos').click();
    await expect(thumbnails).toHaveCount(14);
    await thumbnails.last().click();

    const images = page.getByRole('dialog', { name: '13 weeks apart' }).locator('img');
    await expect
      .poll(() =>
        images.evaluateAll((elements) => elements.map((element) => element.naturalHeight)),
      )
      .toEqual([1200, 1200]);
  });

  test('a photo deleted offline leaves the server after reconnecting', async ({
    openApp,
    client,
  }) => {
    await seedPhoto(client, await renderPhoto(), Date.now());
    const page = await openApp(client, { path: '/photos' });
    await page.getByRole('button', { name: /^Photo 1/ }).click();
    await page.context().setOffline(true);
    await getButton(page, 'Delete photo').click();
    await getButton(page, 'Delete').click();
    await expect(getText(page, 'No photos yet')).toBeVisible();

    await page.context().setOffline(false);

    await expect.poll(() => readClientDocuments(client, 'media')).toEqual([]);
    expect(await readClientDocuments(client, 'photos')).toEqual([]);
  });
});

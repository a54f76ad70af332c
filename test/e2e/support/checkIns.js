import { firestore } from '../../../dev/admin.js';
import { getButton } from './locators.js';

/** Adds the JPEG in `buffer` to an open check-in form that has no photo yet. */
export async function addFirstPhoto(page, buffer) {
  await getButton(page, 'Add photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles({ name: 'front.jpg', mimeType: 'image/jpeg', buffer });
  await getButton(page, 'Photo 1').waitFor();
}

export async function readClientDocuments(client, collectionName) {
  const snapshot = await firestore.collection(`users/${client.id}/${collectionName}`).get();
  return snapshot.docs.map((document) => document.data());
}

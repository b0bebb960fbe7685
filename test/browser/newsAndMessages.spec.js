import { picture } from '../live/photos.js';
import { expect, test } from '../support/browser.js';

const widthOf = image => image.locator('img').evaluate(({ naturalWidth }) => naturalWidth);

const pickFile = async (phone, buffer) => {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Library');
  await (await chooser).setFiles({ name: 'shelf.jpg', mimeType: 'image/jpeg', buffer });
};

test("check 9: a post with a photo appears at the top of a teammate's feed", async ({
  openPhone,
}) => {
  const [author, teammate] = await Promise.all([openPhone('rep'), openPhone('rep2')]);
  const text = 'New pack <b>2 for 1</b> 🎉 عرض خاص';
  await teammate.openTab('News');
  await author.openTab('News');
  await author.setOffline(true);

  await author.tap('Post');
  await author.tap(/^Product: /);
  await author.tap('Statevia');
  await author.tap('Promotion', 'radio');
  await author.field('What happened?').fill(text);
  await pickFile(author, Buffer.from('name,price'));
  await expect(author.text('That file could not be read as a photo')).toBeVisible();
  await pickFile(author, await picture(4000, 3000).jpeg().toBuffer());
  await expect(author.text('Photos (1 of 3)')).toBeVisible();
  await author.checkAccess();
  await author.tap('Post');
  await expect(author.button('Photo 1 of 1 · Waiting')).toBeVisible();
  await author.setOffline(false);

  await expect(teammate.text(text)).toBeVisible();
  await expect(teammate.page.getByRole('heading', { name: ' · ' }).first()).toHaveText(
    'Orsolo · Statevia'
  );
  await expect.poll(() => widthOf(teammate.button('Photo 1 of 1'))).toBe(480);
  await teammate.checkAccess();
  await teammate.tap('Photo 1 of 1');
  await expect.poll(() => widthOf(teammate.page.getByLabel('Photo 1 of 1').last())).toBe(1600);
  await teammate.checkAccess();

  await teammate.tap('Back');
  await author.button('Remove').first().click();
  await author.checkAccess();
  await author.tap('Remove post');
  await expect(teammate.text(text)).toHaveCount(0);
});

test("a manager's offline message from a representative's row raises an alert that opens it", async ({
  openPhone,
}) => {
  const [manager, rep] = await Promise.all([openPhone('manager'), openPhone('rep2')]);
  await manager.setOffline(true);
  await manager.tap(/^Message Lena Fischer/);
  await expect(manager.text('renal dosing study')).toBeVisible();
  await manager.checkAccess();
  await expect(manager.text('could not be fetched')).toHaveCount(0);
  await manager.tap('Back');
  await manager.tap(/^Message Omar Said/);
  await manager.field('Message').fill('Call me after your visit');
  await manager.tap('Send');
  await expect(manager.text(/Queued$/)).toBeVisible();
  await manager.setOffline(false);
  await expect(manager.text(/Delivered$/)).toBeVisible();

  await rep.openTab('Messages');
  await expect(rep.button(/Call me after your visit.*1 unread/)).toBeVisible();
  await rep.checkAccess();
  await rep.page.locator('#panel .alert').dispatchEvent('click');
  await expect(rep.page.getByRole('heading', { name: 'Marta Ibáñez' })).toBeVisible();
  await rep.tap('Back');
  await expect(rep.button(/Call me after your visit(?!.*unread)/)).toBeVisible();
  await rep.tap('New message');
  await rep.checkAccess();
});

// What a browser adds: its Back button, forced colours, and an address.
const { aResult, aSave } = require('../testing/records');
const { serve } = require('../testing/serve');
const { drive, expect, test } = require('./app');

/** Where `app.open` has been before the app. */
const PAGE_BEFORE = /metadata\.json$/;

/** Waits until the history has an entry for each screen above the picker, and no more. */
const atDepth = (page, depth) =>
  page.waitForFunction((depth) => (history.state?.depth ?? 0) === depth, depth);

test.describe("the browser's Back", () => {
  test('pauses a game, and the run goes on', async ({ app, page }) => {
    await app.start(aSave());
    const first = await app.answer();
    const { key } = await app.question();
    await page.goBack();
    await app.tap('resume');
    expect((await app.question()).key).toBe(key);
    expect(new Set([first, ...(await app.finish())]).size).toBe(5);
    await expect(app.el('score-bar')).toHaveAttribute('aria-valuenow', '100');
  });

  test('keeps a game however often it is pressed', async ({ app, page }) => {
    await app.start(aSave());
    // After a push with no tap before it, Chrome's own button would skip the page.
    await page.evaluate(() => {
      window.pushes = 0;
      history.pushState = () => window.pushes++;
    });
    // A quick double press can arrive as one step of two.
    for (const steps of [-1, -1, -2, -1, -1]) {
      await page.evaluate((steps) => {
        history.go(steps);
        return new Promise((resolve) => addEventListener('popstate', () => resolve()));
      }, steps);
      await atDepth(page, 3);
    }
    await app.on('play');
    expect(await page.evaluate(() => window.pushes)).toBe(0);
  });

  test('goes back a screen at a time, and leaves the page from the picker', async ({
    app,
    page,
  }) => {
    await app.open(aSave());
    await app.openLevel(1);
    for (const screen of ['levels', 'picker']) {
      await page.goBack();
      await app.on(screen);
    }
    await page.goBack();
    await expect(page).toHaveURL(PAGE_BEFORE);
  });

  test("stays in step with the app's own ways back", async ({ app, page }) => {
    await app.start(aSave());
    for (const id of ['pause', 'quit', 'back', 'back']) await app.tap(id);
    await app.ready('player-tile');
    await atDepth(page, 0);
    await page.goBack();
    await expect(page).toHaveURL(PAGE_BEFORE);
  });

  test('never lands on the gate, and Forward does not pass it', async ({ app, page }) => {
    await app.open(aSave());
    await app.manage();
    await page.goBack();
    await app.on('picker');
    await page.goForward();
    await atDepth(page, 0);
    await app.on('picker');
  });

  test('after a reload in a game, pauses the next game and leaves from the picker', async ({
    app,
    page,
  }) => {
    await app.start(aSave());
    await page.reload();
    await atDepth(page, 0);
    await app.openLevel(1);
    await app.tap('game-1');
    await app.ready('pause');
    await page.goBack();
    await app.ready('resume');
    await atDepth(page, 3);

    await page.reload();
    await atDepth(page, 0);
    await page.goBack();
    await expect(page).toHaveURL(PAGE_BEFORE);
  });
});

test('forced colours change no star, bar or key', async ({ app, page }) => {
  async function pictureWith(forcedColors) {
    await page.emulateMedia({ forcedColors });
    return page.screenshot({ animations: 'disabled' });
  }
  // Polled, as the screen may change by itself between the two pictures.
  const expectNoChange = () =>
    expect
      .poll(async () => (await pictureWith('none')).equals(await pictureWith('active')), {
        timeout: 30_000,
      })
      .toBe(true);

  await app.open(aSave({ results: [aResult()] }));
  await app.openLevel(1);
  await expectNoChange();
  await app.tap('game-1');
  await app.answer();
  await app.question();
  await expectNoChange();
  await app.finish();
  await expectNoChange();
});

test('the export plays from a sub-folder, and asks for nothing outside it', async ({ page }) => {
  const site = await serve('dist', '/class/maths');
  const missing = [];
  page.on('response', (response) => response.status() === 404 && missing.push(response.url()));
  try {
    const app = drive(page, site.url);
    await app.start(aSave());
    await app.downloaded();
    await app.finish();
    await expect(app.el('star-earned')).toHaveCount(2);
    expect(missing.filter((url) => !url.endsWith('favicon.ico'))).toEqual([]);
  } finally {
    site.close();
  }
});

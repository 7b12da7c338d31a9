const { aSave } = require('../testing/records');
const { expect, test } = require('./app');

const mistakes = async (app) => (await app.saved()).mistakes;

/**
 * Taps one spot twice. It is done inside the page, so that a busy machine cannot stretch the gap.
 * With no gap, both taps come before the next frame.
 */
const doubleTap = async (app, id, gap) => {
  await app.ready(id);
  await app.page.evaluate(
    async ([{ x, y }, gap]) => {
      const tap = () => {
        const target = document.elementFromPoint(x, y);
        for (const type of ['pointerdown', 'pointerup']) {
          target.dispatchEvent(new PointerEvent(type, { bubbles: true, pointerType: 'touch' }));
        }
      };
      const wait = gap && new Promise((resolve) => setTimeout(resolve, gap));
      tap();
      if (wait) await wait;
      tap();
    },
    [await app.centreOf(id), gap],
  );
};

for (const gap of [0, 120, 300]) {
  test(`a double tap ${gap} ms apart opens one screen`, async ({ app }) => {
    await app.open(aSave());
    await app.downloaded();
    for (const [id, then] of [
      ['player-tile', 'level-1'],
      ['level-1', 'game-1'],
      ['game-1', 'pause'],
      ['pause', 'resume'],
      ['resume', 'pause'],
      ['pause', 'quit'],
      ['quit', 'game-1'],
      ['back', 'level-1'],
    ]) {
      await doubleTap(app, id, gap);
      await app.ready(then);
    }
    expect(await app.saved()).toEqual(aSave());
  });
}

test.describe('in a game', () => {
  let fingers, question;
  test.beforeEach(async ({ app }) => {
    await app.start(aSave());
    fingers = await app.fingers();
    question = await app.question();
  });
  const answered = (app) => expect(app.el('progress')).toHaveAttribute('aria-valuenow', '20');
  const unanswered = async (app) => {
    await app.page.waitForTimeout(300);
    expect(await app.question()).toEqual(question);
    expect(await mistakes(app)).toEqual([]);
  };

  test('the keys work while a thumb rests on the screen', async ({ app }) => {
    await fingers.down(0, { x: 30, y: 150 });
    await fingers.down(1, await app.centreOf(question.right));
    await fingers.up(1);
    await answered(app);
  });

  test('a slide of 20 px within a key counts, on release', async ({ app }) => {
    const { x, y } = await app.centreOf(question.right);
    await fingers.down(0, { x, y: y - 10 });
    for (const step of [-4, 3, 10]) await fingers.move(0, { x, y: y + step });
    await unanswered(app);
    await fingers.up(0);
    await answered(app);
  });

  test('a slide from one key to another counts for neither', async ({ app }) => {
    await fingers.down(0, await app.centreOf('key-9'));
    await fingers.move(0, await app.centreOf('key-10'));
    await fingers.up(0);
    await unanswered(app);
  });

  test('two keys at once give one answer, however late the second is let go', async ({ app }) => {
    await fingers.down(0, await app.centreOf(question.right));
    await fingers.down(1, await app.centreOf('key-10'));
    await fingers.up(0);
    await answered(app);
    question = await app.question();
    await fingers.up(1);
    await unanswered(app);
  });

  test('two taps in one frame make one mistake', async ({ app }) => {
    await doubleTap(app, 'key-10', 0);
    await expect(app.el('feedback-wrong')).toBeVisible();
    await app.question();
    expect(await mistakes(app)).toMatchObject([{ wrongCount: 1 }]);
  });

  test('a press during feedback that ends on the next task is ignored', async ({ app }) => {
    const key = await app.centreOf('key-10');
    await app.answer(false);
    await fingers.down(0, key);
    const next = await app.question();
    await fingers.up(0);
    await app.page.waitForTimeout(300);
    expect(await app.question()).toEqual(next);
    expect(await mistakes(app)).toHaveLength(1);
  });

  test('a keyboard answers once per press and keeps its place', async ({ app, page }) => {
    await app.el(question.right).focus();
    await page.keyboard.press('Enter');
    await answered(app);
    await app.question();
    await expect(app.el(question.right)).toBeFocused();
    expect(await mistakes(app)).toEqual([]);
  });

  test('a mouse answers', async ({ app }) => {
    await app.el(question.right).click();
    await answered(app);
  });

  test("a screen reader's click answers", async ({ app }) => {
    await app.el(question.right).evaluate((key) => key.click());
    await answered(app);
  });
});

// What a child's hands do, and what must come of it. Chromium and both phone presets play every row.
// `child` drives the app on a stopped clock, so that each gap is exact however busy the machine is.
const { aPlayer, aSave, passedGames } = require('./records');

/** Every row begins on the grid of level 1, where game 8 is the next to play. No answer there is 10. */
exports.TAP_SAVE = aSave({ players: [aPlayer({ repeats: 3 })], results: passedGames(7) });

exports.tapTable = (expect) => {
  async function tap(child, id) {
    await (await child.press(id)).lift();
  }
  async function tapEvery(child, ms, times, id) {
    for (let turn = 0; turn < times; turn++) {
      await child.wait(ms);
      await tap(child, id);
    }
  }
  async function start(child) {
    await tap(child, 'game-8');
    await child.wait(1000);
  }
  async function untilNextTask(child) {
    while (!(await child.task()).includes('?')) await child.wait(50);
  }
  async function rightKey(child) {
    const [a, b] = (await child.task()).match(/\d+/g);
    return `key-${a - b}`;
  }
  /** Lets any feedback and saving pass, then checks all that has been recorded. */
  async function expectAnswers(child, { right = 0, wrong = 0 }) {
    await child.wait(3500);
    const mistakes = (await child.saved()).mistakes.reduce((sum, one) => sum + one.wrongCount, 0);
    expect({ right: await child.count('segment-done'), wrong: mistakes }).toEqual({ right, wrong });
  }

  return Object.entries({
    async 'a double tap up to 300 ms apart opens one screen'(child) {
      for (const [id, gap, then] of [
        ['back', 300, 'levels'],
        ['level-1', 120, 'games'],
        ['game-8', 300, 'play'],
      ]) {
        const finger = await child.press(id);
        await finger.lift();
        await child.wait(gap);
        await finger.tapAgain({ levels: 'back', games: 'game-1', play: 'key-10' }[then]);
        await child.wait(500);
        expect(await child.front()).toBe(then);
      }
      await expectAnswers(child, {});
    },

    async 'a tile tapped again 0.6 s later, where a key now lies, is no answer'(child) {
      const finger = await child.press('game-8');
      await finger.lift();
      await child.wait(600);
      await finger.tapAgain('key-10');
      await expectAnswers(child, {});
    },

    async 'drumming on a tile is no answer, however long it goes on'(child) {
      const finger = await child.press('game-8');
      await finger.lift();
      for (let turn = 0; turn < 8; turn++) {
        await child.wait(500);
        await finger.tapAgain('key-10');
      }
      await expectAnswers(child, {});
    },

    async 'the pad opens 0.8 s after a game starts, and after it resumes'(child) {
      for (const [opener, right] of [
        ['game-8', 1],
        ['resume', 2],
      ]) {
        await tap(child, opener);
        await tapEvery(child, 700, 1, 'key-10');
        await tapEvery(child, 150, 1, await rightKey(child));
        await expectAnswers(child, { right });
        await tap(child, 'pause');
        await child.wait(500);
        if (right === 2) await tap(child, 'resume');
      }
    },

    async 'the pad opens 0.4 s after a later task appears'(child) {
      await start(child);
      await tap(child, await rightKey(child));
      await untilNextTask(child);
      await tapEvery(child, 300, 1, 'key-10');
      await tapEvery(child, 150, 1, await rightKey(child));
      await expectAnswers(child, { right: 2 });
    },

    async 'the green key tapped 1.0, 1.5 and 2.1 s after a miss answers nothing'(child) {
      await start(child);
      const green = await rightKey(child);
      await tap(child, 'key-10');
      for (const gap of [1000, 500, 600]) await tapEvery(child, gap, 1, green);
      await expectAnswers(child, { wrong: 1 });
    },

    ...Object.fromEntries(
      [
        [4, 300],
        [2, 800],
        [12, 850],
      ].map(([times, gap]) => [
        `the right key tapped ${times} times, ${gap} ms apart, is one answer`,
        async (child) => {
          await start(child);
          await tapEvery(child, gap, times, await rightKey(child));
          await expectAnswers(child, { right: 1 });
        },
      ]),
    ),

    async 'after a streak, another key counts at once, and the same key after a gap'(child) {
      await start(child);
      await tapEvery(child, 500, 9, 'key-10');
      await tapEvery(child, 100, 1, await rightKey(child));
      await tapEvery(child, 500, 4, 'key-10');
      await tapEvery(child, 950, 1, 'key-10');
      await expectAnswers(child, { right: 1, wrong: 2 });
    },

    async 'the same answer to two tasks running counts as soon as the pad opens'(child) {
      await start(child);
      await tap(child, 'key-10');
      for (let others = 0; others < 4;) {
        await child.wait(3500);
        const key = await rightKey(child);
        if ((await child.count('return-mark')) === 0) others += 1;
        await tap(child, (await child.count('return-mark')) === 0 ? key : 'key-10');
      }
      // The one task left now repeats at once.
      await child.wait(3500);
      const key = await rightKey(child);
      for (let turn = 0; turn < 3; turn++) {
        await tap(child, key);
        expect(await child.count('feedback-right')).toBe(1);
        await child.wait(700);
        await child.wait(420);
      }
      expect(await child.front()).toBe('result');
    },

    async 'the keys work while a thumb rests off them'(child) {
      await start(child);
      await child.restOffKeys();
      await tapEvery(child, 2000, 1, await rightKey(child));
      await expectAnswers(child, { right: 1 });
    },

    async 'a key under a resting thumb rises after 1.5 s, and lifting is no answer'(child) {
      await start(child);
      const thumb = await child.press('key-10');
      await child.wait(1400);
      expect(await child.isSunk('key-10')).toBe(true);
      await child.wait(200);
      expect(await child.isSunk('key-10')).toBe(false);
      await child.wait(1400);
      await thumb.lift();
      await expectAnswers(child, {});
    },

    async 'a key takes a slow press, and other controls a press of any length'(child) {
      for (const [id, ms] of [
        ['game-8', 5000],
        [undefined, 1400],
      ]) {
        const finger = await child.press(id ?? (await rightKey(child)));
        await child.wait(ms);
        await finger.lift();
        await child.wait(1000);
      }
      await expectAnswers(child, { right: 1 });
    },

    ...Object.fromEntries(
      ['older', 'newer'].map((first) => [
        `of two presses only the newer counts, when the ${first} lifts first`,
        async (child) => {
          await start(child);
          const older = await child.press('key-10');
          await child.wait(300);
          const newer = await child.press(await rightKey(child));
          for (const finger of first === 'older' ? [older, newer] : [newer, older]) {
            await finger.lift();
            await child.wait(1200);
          }
          await expectAnswers(child, { right: 1 });
        },
      ]),
    ),

    async 'a slide of 20 px within a key counts, on release'(child) {
      await start(child);
      const finger = await child.press(await rightKey(child));
      await finger.slide(20);
      expect(await child.task()).toContain('?');
      await finger.lift();
      await expectAnswers(child, { right: 1 });
    },

    async 'a slide from one key to another counts for neither'(child) {
      await start(child);
      const finger = await child.press('key-9');
      await finger.slideOnto('key-10');
      await finger.lift();
      await expectAnswers(child, {});
    },

    async 'a key tapped twice in one frame is one mistake'(child) {
      await start(child);
      await child.tapTwiceInAFrame('key-10');
      await expectAnswers(child, { wrong: 1 });
    },

    async 'a press during feedback that is let go on the next task is ignored'(child) {
      await start(child);
      await tap(child, await rightKey(child));
      await child.wait(600);
      const finger = await child.press('key-10');
      await child.wait(900);
      await finger.lift();
      await expectAnswers(child, { right: 1 });
    },

    async 'a double tap that begins as the next task arrives is no answer'(child) {
      await start(child);
      await tap(child, await rightKey(child));
      await untilNextTask(child);
      await tapEvery(child, 250, 2, 'key-10');
      await expectAnswers(child, { right: 1 });
    },

    async 'drumming on the last answer does not skip the result'(child) {
      // Then the next arrow comes to lie where key 4 was.
      await child.turnUpright();
      await start(child);
      for (let task = 1; task < 5; task++) {
        await tap(child, await rightKey(child));
        await child.wait(1200);
      }
      await tap(child, await rightKey(child));
      const finger = await child.press('key-4');
      await finger.lift();
      for (let turn = 0; turn < 6; turn++) {
        await child.wait(400);
        await finger.tapAgain((await child.front()) === 'play' ? 'key-4' : 'next');
      }
      expect(await child.front()).toBe('result');
      await child.wait(1000);
      await finger.tapAgain('next');
      expect(await child.front()).toBe('play');
    },

    async 'going back mid-game opens the pause, with the run intact'(child) {
      await start(child);
      await tap(child, await rightKey(child));
      await child.wait(2000);
      const task = await child.task();
      await child.goBack();
      await tapEvery(child, 500, 1, 'resume');
      expect(await child.task()).toBe(task);
      await tapEvery(child, 900, 1, await rightKey(child));
      await expectAnswers(child, { right: 2 });
    },
  });
};

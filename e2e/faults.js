/** Makes the page's next writes to localStorage throw as on a full disk. */
exports.failWrites = (page, count) =>
  page.evaluate((count) => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, text) {
      if (count-- > 0) throw new DOMException('Full', 'QuotaExceededError');
      setItem.call(this, key, text);
    };
  }, count);

/** Makes the gate crash as it renders, with a name in the error, until `mendTheGate` is called. */
exports.crashTheGate = (page) =>
  page.evaluate(() => {
    const { random } = Math;
    window.mendTheGate = () => (Math.random = random);
    Math.random = () => (/laterScreens/.test(new Error().stack) ? undefined.Mila : random());
  });

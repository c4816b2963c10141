/** Returns a scenario step that calls `open(app)` and then presses the buttons at `labelKeys`. */
function pressAfter(open, ...labelKeys) {
  return async app => {
    await open(app);
    for (const labelKey of labelKeys) {
      await app.press(app.t(labelKey));
    }
  };
}

module.exports = {pressAfter};

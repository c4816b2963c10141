/* Page-side timing. A duration ends at the first frame after some text has appeared. */

/** Runs in the page. Defines `window.waitForTextFrame(text)`, which resolves that frame's time. */
function installTimer() {
  addEventListener(
    'pointerup',
    event => (window.tapTime = event.timeStamp),
    true,
  );
  window.waitForTextFrame = text =>
    new Promise(resolve => {
      const observer = new MutationObserver(mutations => {
        const changedNodes = mutations.flatMap(({type, target, addedNodes}) =>
          type === 'characterData' ? [target] : [...addedNodes],
        );
        if (changedNodes.some(node => node.textContent.includes(text))) {
          observer.disconnect();
          requestAnimationFrame(() => resolve(performance.now()));
        }
      });
      observer.observe(document, {
        childList: true,
        characterData: true,
        subtree: true,
      });
    });
  window.homeFrameTime = window.waitForTextFrame('18 tools');
}

/** Reloads the app and resolves the milliseconds from the bundle's arrival to Home. */
async function timeLaunch({page}) {
  await page.reload();
  return page.evaluate(async () => {
    const frameTime = await window.homeFrameTime;
    const bundle = performance
      .getEntriesByType('resource')
      .find(({name}) => name.includes('.bundle'));
    return frameTime - bundle.responseEnd;
  });
}

/** Resolves the milliseconds from the tap in `performTap` to the appearance of `text`. */
async function timeTap({page}, performTap, text) {
  await page.evaluate(expectedText => {
    window.resultFrameTime = window.waitForTextFrame(expectedText);
  }, text);
  await performTap();
  await page.getByText(text).last().waitFor({state: 'attached'});
  return page.evaluate(
    async () => (await window.resultFrameTime) - window.tapTime,
  );
}

module.exports = {installTimer, timeLaunch, timeTap};

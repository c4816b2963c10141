import {press, renderApp} from '../support/renderApp';

async function boostBrightness() {
  const services = await renderApp({samples: ['oneNetwork']});
  await press('Show code');
  await press('Brighten the screen', 'switch');
  return services;
}

test('the brightness boost holds the wake lock until its screen closes', async () => {
  const {wakeLock} = await boostBrightness();
  expect(wakeLock.isHeld()).toBe(true);

  await press('Back');

  expect(wakeLock.isHeld()).toBe(false);
});

test('the end of the brightness boost does not release another holder', async () => {
  const {wakeLock} = await boostBrightness();
  wakeLock.acquire();

  await press('Back');

  expect(wakeLock.isHeld()).toBe(true);
});

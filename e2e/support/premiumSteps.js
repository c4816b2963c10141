const {fillShareForm} = require('./sharingSteps');

async function saveAnotherNetwork(app) {
  await fillShareForm(app, {ssid: 'Studio', password: 'abcd1234'});
  await app.press(app.t('sharing:save.action'));
}

module.exports = {saveAnotherNetwork};

const openDevices = app => app.press(app.t('devices:title'));

async function startScan(app) {
  await openDevices(app);
  await app.press(app.t('devices:scan.start'));
}

async function runScan(app) {
  await startScan(app);
  await app.findControl('button', app.t('devices:deeper.action')).waitFor();
}

async function openDevice(app, name) {
  await openDevices(app);
  await app.press(name);
}

async function openHistory(app) {
  await openDevices(app);
  await app.press(app.t('devices:history.title'));
}

module.exports = {openDevice, openDevices, openHistory, runScan, startScan};

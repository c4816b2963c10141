// The browser preview's entry point. It hands stand-ins to the same App that the phone runs.
import {AppRegistry} from 'react-native';
import {enableScreens} from 'react-native-screens';

import App from '../App';
import {name as appName} from '../app.json';
import {settingsRecord} from '../src/storage/settings';
import {createBrowserServices} from './preview/createBrowserServices';
import {loadSamples, SAMPLE_NAMES} from './sampleData';

// Detaches inactive screens, which is the default on a phone.
enableScreens();

/** The Chromium flows set `window.previewOptions` before the page loads. */
async function startPreview({samples = [], outcomes, settings} = {}) {
  const services = createBrowserServices(outcomes);
  await loadSamples(services, samples);
  if (settings) {
    await settingsRecord.write(services.keyValueStore, {
      ...settingsRecord.defaultValue,
      ...settings,
    });
  }

  window.preview = {
    services,
    sampleNames: SAMPLE_NAMES,
    loadSamples: sampleNames => loadSamples(services, sampleNames),
  };
  window.parent.dispatchEvent(
    new CustomEvent('previewstart', {detail: window.preview}),
  );

  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: {services},
  });
}

startPreview(window.previewOptions);

import {screen} from '@testing-library/react-native';

import {advanceTime, openTool, press, renderApp, typeText} from './renderApp';

const FIELD_LABEL_PATTERN = /^(Domain|Website)$/;
// Longer than any lookup's timeout.
const LOOKUP_DURATION_MS = 11000;

export async function submitLookup(text) {
  if (screen.queryByLabelText(FIELD_LABEL_PATTERN)) {
    await typeText(FIELD_LABEL_PATTERN, text);
  }
  await press(/^Run/);
  await advanceTime(LOOKUP_DURATION_MS);
}

/** Launches the app and runs `toolName` on `text` to its end. Resolves the services. */
export async function runLookupTool(
  toolName,
  {text = 'example.org', ...appOptions} = {},
) {
  const services = await renderApp(appOptions);
  await openTool(toolName);
  await submitLookup(text);
  return services;
}

import {advanceTime, openTool, press, renderApp} from './renderApp';

// Longer than the slowest run of any diagnosis tool.
export const MAX_RUN_MS = 40000;

/** Launches the app with the stand-ins' `outcomes` and opens `toolName`. Resolves the services. */
export async function launchTool(toolName, outcomes) {
  const services = await renderApp({outcomes});
  await openTool(toolName);
  return services;
}

export async function completeRun() {
  await press('Run');
  await advanceTime(MAX_RUN_MS);
}

export async function runTool(toolName, outcomes) {
  const services = await launchTool(toolName, outcomes);
  await completeRun();
  return services;
}

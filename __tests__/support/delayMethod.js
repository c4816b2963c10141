import {sleepFor} from '../../src/core/cancellation';

/** Delays each call of `service[methodName]` by `delayMs`, and returns the spy. */
export function delayMethod(service, methodName, delayMs) {
  const callMethod = service[methodName];
  return jest.spyOn(service, methodName).mockImplementation(async (...args) => {
    await sleepFor(delayMs);
    return callMethod(...args);
  });
}

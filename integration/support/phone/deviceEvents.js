const {EventEmitter} = require('node:events');

const emitter = new EventEmitter().setMaxListeners(Infinity);

/** Carries events from native modules to JavaScript, as `DeviceEventEmitter` does. */
const deviceEvents = {
  addListener(eventName, listener) {
    emitter.on(eventName, listener);
    return {remove: () => emitter.off(eventName, listener)};
  },
  // Node's own emit throws on an "error" event that has no listener.
  emit: (eventName, event) =>
    emitter.listeners(eventName).forEach(listener => listener(event)),
  listEventNames: () => emitter.eventNames(),
};

module.exports = {deviceEvents};

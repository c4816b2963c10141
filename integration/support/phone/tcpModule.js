const net = require('node:net');

const {deviceEvents} = require('./deviceEvents');

const sockets = new Map();

/** The patched Android half of react-native-tcp-socket. */
const tcpModule = {
  connect(id, host, port) {
    const emitEvent = (eventName, event) =>
      deviceEvents.emit(eventName, {id, ...event});
    let startTime = performance.now();
    const socket = net.connect({host, port, autoSelectFamily: false});
    sockets.set(id, socket);
    socket.on('connectionAttempt', () => (startTime = performance.now()));
    socket.on('connect', () =>
      emitEvent('connect', {
        connection: {},
        connectDuration: performance.now() - startTime,
      }),
    );
    socket.on('error', error =>
      emitEvent('error', {
        error:
          error.syscall === 'getaddrinfo'
            ? `Unable to resolve host "${host}"`
            : error.message,
        connectDuration: performance.now() - startTime,
      }),
    );
    socket.on('data', data =>
      emitEvent('data', {data: data.toString('base64')}),
    );
    socket.on('end', () => emitEvent('end'));
    socket.on('close', () => {
      sockets.delete(id);
      emitEvent('close');
    });
  },
  write: (id, data) => sockets.get(id)?.write(data, 'base64'),
  end: id => sockets.get(id)?.end(),
  destroy: id => sockets.get(id)?.destroy(),
};

module.exports = {tcpModule};

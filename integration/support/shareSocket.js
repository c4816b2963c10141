// Binds a socket in this process's network namespace and sends it to the parent.
const dgram = require('node:dgram');
const net = require('node:net');

const {protocol, address, port} = JSON.parse(process.argv[2]);

const socket =
  protocol === 'tcp'
    ? net.createServer().listen({host: address, port})
    : dgram.createSocket('udp4').bind({address, port});
socket.on('listening', () =>
  process.send('listening', socket, () => process.exit()),
);

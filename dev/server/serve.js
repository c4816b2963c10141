const {startServer} = require('./startServer');

const DEFAULT_PORT = 8080;

console.log('Building the preview. The first build takes about a minute.');
startServer(Number(process.env.PORT ?? DEFAULT_PORT)).then(url => {
  console.log(`Porchlight preview: ${url}`);
});

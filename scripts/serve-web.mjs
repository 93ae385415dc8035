import {createServer} from 'node:http';
import open from 'open';
import serve from 'serve-handler';

// A browser keeps projects by address, so the port never changes by itself.
const port = Number(process.env.PORT ?? 8081);
const address = `http://localhost:${port}`;
const site = {
  public: process.env.WEB_DIR ?? 'dist',
  rewrites: [{source: '**', destination: '/index.html'}],
};

createServer((request, response) => serve(request, response, site))
  .on('error', error => {
    console.error(`Cannot serve ${address} (${error.code}). Free the port, or set PORT.`);
    process.exit(1);
  })
  .listen(port, 'localhost', async () => {
    console.log(`The app is at ${address}`);
    if (process.argv.includes('--open')) await open(address);
  });

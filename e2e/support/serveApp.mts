import { createServer } from 'node:http';
import serveFiles from 'serve-handler';

const options = {
  public: 'dev/build/web',
  rewrites: [{ source: '**', destination: '/index.html' }],
};

createServer((request, response) => serveFiles(request, response, options)).listen(
  Number(process.env.PORT),
  'localhost'
);

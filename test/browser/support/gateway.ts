import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import express from 'express';
import { APP_FOLDER } from './buildApp';

const ignore = () => undefined;

/** Serves the app to one device and carries its calls to the server, over a line that can be cut. */
export async function startGateway(serverUrl) {
  const { hostname: host, port } = new URL(serverUrl);
  const liveSockets = new Set();
  let connected = true;

  const app = express()
    .use(['/api', '/socket.io'], (request, response) => {
      if (!connected) return void request.socket.destroy();
      if (request.baseUrl === '/socket.io') liveSockets.add(request.socket);
      const { method, headers, originalUrl: path } = request;
      const onward = forward({ host, port, method, headers, path, agent: false }, (answer) =>
        pipeline(answer, response.writeHead(answer.statusCode, answer.headers), ignore),
      );
      request.pipe(onward).on('error', () => request.socket.destroy());
    })
    .use(express.static(APP_FOLDER))
    .use((_, response) => response.sendFile('index.html', { root: APP_FOLDER }));

  const http = createServer(app).on('upgrade', ({ url, headers }, socket) => {
    if (!connected) return void socket.destroy();
    const onward = connect({ host, port, noDelay: true });
    const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    onward.write(`GET ${url} HTTP/1.1\r\n${head.join('')}\r\n`);
    pipeline(socket, onward, socket, ignore);
    liveSockets.add(socket);
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');

  function setConnected(value) {
    connected = value;
    if (!connected) for (const socket of liveSockets) socket.destroy();
  }
  return {
    url: `http://127.0.0.1:${http.address().port}`,
    setConnected,
    stop() {
      setConnected(false);
      http.close().closeAllConnections();
    },
  };
}

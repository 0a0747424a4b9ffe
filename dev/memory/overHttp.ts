import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { MAX_BODY_BYTES } from '@divit/domain/sync/protocol';
import type { ServerCall } from '@divit/mobile-app/src/lib/api/transport';
import cors from 'cors';
import express from 'express';
import multer from 'multer';
import { Server as SocketServer } from 'socket.io';
import { LOOPBACK } from '../run/ports';
import type { MemoryServer } from './server';

/** Lets a browser or the contract tests reach the in-memory server as they reach the real one. */
export async function serveOverHttp(memory: MemoryServer, port: number, origin: string[] = []) {
  const app = express().use(
    cors({ origin }),
    express.json({ limit: MAX_BODY_BYTES }),
    multer({ defParamCharset: 'utf8' }).single('file'),
  );
  app.use('/api', async ({ method, path, headers, query, body, file }, response) => {
    const upload = file && {
      file: {
        name: file.originalname,
        size: file.size,
        part: new Blob([new Uint8Array(file.buffer)]),
      },
      fields: body,
    };
    const reply = await memory.answer({ method, path, headers, query, body, upload } as ServerCall);
    response.status(reply.status).send(reply.body);
  });

  const http = createServer(app);
  const sockets = new SocketServer(http, { cors: { origin } }).use((socket, next) => {
    const { auth, headers } = socket.handshake;
    try {
      const token = auth.token ?? headers.authorization?.replace('Bearer ', '') ?? '';
      const device = memory.connect(token, auth.language, (event, payload) =>
        socket.emit(event, payload),
      );
      socket.onAny((event, payload, acknowledge) => acknowledge?.(device.ask(event, payload)));
      socket.on('disconnect', device.disconnect);
      next();
    } catch (error) {
      next(error as Error);
    }
  });

  await once(http.listen(port, LOOPBACK), 'listening');
  return {
    url: `http://${LOOPBACK}:${(http.address() as AddressInfo).port}`,
    stop: () => sockets.close(),
  };
}

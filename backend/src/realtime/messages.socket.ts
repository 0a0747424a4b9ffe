import { MESSAGE_SEND, outgoingMessageSchema, type Delivery } from '@divit/domain/messages/message';
import { tooManyMessages } from '@divit/domain/messages/reach';
import { parseOrRefuse } from '@divit/domain/validation/refusal';
import type { Socket } from 'socket.io';
import type { Backend } from '../backend';
import { refusalFor } from '../middleware/refusals';
import { deliverMessage } from '../services/messages.service';
import { identifySocket, languageOfSocket } from './socketCaller';

const WAITING_PER_SOCKET = 250;

export function listenForMessages(backend: Backend, socket: Socket): void {
  const language = languageOfSocket(socket);
  let lastInLine: Promise<unknown> = Promise.resolve();
  let waiting = 0;

  async function deliver(payload: unknown): Promise<Delivery> {
    const { account } = await identifySocket(backend, socket);
    return deliverMessage(backend, account.id, parseOrRefuse(outgoingMessageSchema, payload));
  }

  /** One at a time, so that messages keep their order even if a client does not wait between them. */
  async function deliverInTurn(payload: unknown): Promise<Delivery> {
    if (waiting >= WAITING_PER_SOCKET) throw tooManyMessages();
    waiting += 1;
    const delivery = lastInLine.then(() => deliver(payload)).finally(() => (waiting -= 1));
    lastInLine = delivery.catch(() => undefined);
    return delivery;
  }

  socket.on(MESSAGE_SEND, async (...parts: unknown[]) => {
    const acknowledge = parts.find((part) => typeof part === 'function');
    try {
      const delivery = await deliverInTurn(parts[0]);
      acknowledge?.(delivery);
    } catch (error) {
      const refusal = refusalFor(error, backend.log);
      acknowledge?.({ error: refusal.describe(language) });
      if (refusal.status === 401) socket.disconnect(true);
    }
  });
}

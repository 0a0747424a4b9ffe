import type { Socket } from 'socket.io';
import type { Backend } from '../backend';

export function listenForMessages(_backend: Backend, _socket: Socket): void {}

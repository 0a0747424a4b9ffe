import { EventEmitter } from 'node:events';

/** A transport and a socket that reach the in-memory server directly, over a line that can be cut. */
export function memoryLink(memory) {
  const line = new EventEmitter();
  let connected = true;

  function openSocket({ handshake, onUp, onDown }) {
    const events = new EventEmitter().setMaxListeners(0);
    let device;

    function follow() {
      device?.disconnect();
      const { token, language } = handshake();
      device = connected
        ? memory.connect(token, language, (event, payload) => events.emit(event, payload))
        : undefined;
      if (device) onUp();
      else onDown(false);
    }
    line.on('change', follow);
    queueMicrotask(follow);

    return {
      on(event, listener) {
        events.on(event, listener);
        return () => events.off(event, listener);
      },
      ask: async (event, payload) =>
        device ? device.ask(event, payload) : Promise.reject(new Error('Not connected')),
      close() {
        line.off('change', follow);
        device?.disconnect();
      },
    };
  }

  return {
    openSocket,
    transport: (call) => (connected ? memory.answer(call) : Promise.reject(new Error('No answer'))),
    setConnected(value) {
      connected = value;
      line.emit('change');
    },
  };
}

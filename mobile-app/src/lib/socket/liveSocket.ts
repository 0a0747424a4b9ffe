export type LiveSocket = {
  /** Gives a function that stops listening. */
  on<Payload>(event: string, listener: (payload: Payload) => void): () => void;
  /** Emits an event and waits for its acknowledgement. Rejects when none comes. */
  ask<Reply>(event: string, payload: unknown): Promise<Reply>;
  close(): void;
};

export type SocketHooks = {
  /** Read at every attempt to connect, since both can change. */
  handshake: () => { token: string; language: string };
  onUp: () => void;
  /** `turnedAway` when the server ended or refused the connection, as after a sign-out. */
  onDown: (turnedAway: boolean) => void;
};

/** Opens a socket that keeps reconnecting until it is closed. */
export type OpenSocket = (hooks: SocketHooks) => LiveSocket;

import { io, type Socket } from 'socket.io-client';

import type { Adapters } from '@/adapters';
import { RefusalError } from '@/services/api/errors';
import { handleApiFailure } from '@/services/api/failures';
import type {
  ClientEventPayloads,
  ClientEventReplies,
  ErrorResponse,
  ServerEventPayloads,
} from '@/services/api/generated/types.gen';
import { REQUEST_TIMEOUT_MS } from '@/services/api/httpClient';
import { expireSession } from '@/services/session';

const MAX_RECONNECTION_DELAY_MS = 10_000;

/** The server's events, and the two that the connection itself raises. */
export type IncomingEvents = ServerEventPayloads & { connect: undefined; disconnect: string };

type Acknowledgement<Reply> = { data: Reply } | { status: number; error: ErrorResponse };

export interface RealtimeConnection {
  /** Connects as this user in this organisation, until the returned function is called. */
  open(auth: { token: string; orgId: string }): () => void;
  /** Skips the remaining backoff delay, for when the network or the app has just come back. */
  reconnect(): void;
  isConnected(): boolean;
  subscribe<Name extends keyof IncomingEvents>(
    name: Name,
    listener: (payload: IncomingEvents[Name]) => void
  ): () => void;
  /** Resolves after the server's commit. Rejects at once while disconnected. */
  sendEvent<Name extends keyof ClientEventPayloads & keyof ClientEventReplies & string>(
    name: Name,
    payload: ClientEventPayloads[Name]
  ): Promise<ClientEventReplies[Name]>;
}

export const createRealtimeConnection = (adapters: Adapters): RealtimeConnection => {
  const socket: Socket = io(adapters.apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  let isOpen = false;

  const reconnect = () => {
    if (isOpen && !socket.connected) socket.disconnect().connect();
  };

  // socket.io-client does not reconnect after the server closes or refuses the connection.
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') setTimeout(reconnect);
  });
  socket.on('connect_error', error => {
    if (error.message === 'unauthenticated') void expireSession(adapters);
    else if (!socket.active) setTimeout(reconnect, MAX_RECONNECTION_DELAY_MS);
  });

  return {
    open: auth => {
      isOpen = true;
      socket.auth = auth;
      socket.connect();
      return () => {
        isOpen = false;
        socket.disconnect();
      };
    },
    reconnect,
    isConnected: () => socket.connected,
    subscribe: (name, listener) => {
      socket.on<string>(name, listener);
      return () => void socket.off<string>(name, listener);
    },
    sendEvent: async (name, payload) => {
      // A buffered event could be sent later as a different user.
      if (!socket.connected) throw new Error(`event=${name} not sent: the socket is disconnected`);
      const acknowledgement: Acknowledgement<ClientEventReplies[typeof name]> = await socket
        .timeout(REQUEST_TIMEOUT_MS)
        .emitWithAck<string>(name, payload);
      if ('data' in acknowledgement) return acknowledgement.data;
      const error = new RefusalError(acknowledgement.status, acknowledgement.error);
      handleApiFailure(adapters, error);
      throw error;
    },
  };
};

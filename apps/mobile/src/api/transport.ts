import { type AxiosAdapter, getAdapter } from 'axios';
import { io } from 'socket.io-client';

const REFUSED_RETRY_DELAY_MS = 5000;

export interface SocketOptions {
  url: string;
  /** Read again at each connection attempt. */
  auth: object;
  onConnect?: () => void;
  /** Also called after each failed connection attempt. */
  onDisconnect: () => void;
  onEvent: (name: string, payload: unknown) => void;
}

export interface SocketConnection {
  emit: (name: string, payload: object) => void;
  /** Connects now, and from then on reconnects with backoff. */
  connect: () => void;
  disconnect: () => void;
}

/** How the app reaches the server. */
export interface Transport {
  sendRequest: AxiosAdapter;
  createSocket: (options: SocketOptions) => SocketConnection;
}

export const networkTransport: Transport = {
  sendRequest: config => getAdapter('xhr')(config),
  createSocket,
};

function createSocket({ url, auth, ...handlers }: SocketOptions): SocketConnection {
  const socket = io(url, { auth, transports: ['websocket'], forceNew: true, autoConnect: false });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleFailure(): void {
    // Socket.IO stops reconnecting once the server refuses or closes a connection.
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), REFUSED_RETRY_DELAY_MS);
    }
    handlers.onDisconnect();
  }

  function disconnect(): void {
    socket.disconnect();
    clearTimeout(retryTimer);
  }

  socket.on('connect', () => handlers.onConnect?.());
  socket.on('connect_error', handleFailure);
  socket.on('disconnect', handleFailure);
  socket.onAny(handlers.onEvent);

  return {
    emit: (name, payload) => socket.emit(name, payload),
    connect() {
      if (!socket.connected) {
        // connect() alone would wait for the current backoff delay.
        disconnect();
        socket.connect();
      }
    },
    disconnect,
  };
}

import { z } from "zod";

import type { ScheduleRefetch } from "./refetch-scheduler";
import { resourceSchema } from "./resources";

const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const POLL_INTERVAL_MS = 15_000;
// The server sends a heartbeat every 25 seconds.
const SILENCE_TIMEOUT_MS = 60_000;
const ACCESS_REFUSED_CLOSE_CODE = 4401;

const messageSchema = z.object({
  type: z.enum(["ready", "changed", "heartbeat"]),
  resources: z.array(z.string()).default([]),
});

export type OpenSocket = (url: string) => WebSocket;

interface LiveUpdateOptions {
  apiUrl: string;
  openSocket: OpenSocket;
  getAccessToken: () => string | null;
  scheduleRefetch: ScheduleRefetch;
}

/** Refetches what the server reports as changed, and polls while there is no socket. */
export function startLiveUpdates(options: LiveUpdateOptions): () => void {
  const { apiUrl, openSocket, getAccessToken, scheduleRefetch } = options;
  let socket: WebSocket | null = null;
  let isReady = false;
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;
  const pollTimer = setInterval(() => {
    if (!isReady) scheduleRefetch(resourceSchema.options);
  }, POLL_INTERVAL_MS);

  function connectSocket(): void {
    const newSocket = openSocket(`${apiUrl.replace(/^http/, "ws")}/live`);
    // The token travels in a message, because URLs end up in logs.
    newSocket.onopen = () => newSocket.send(JSON.stringify({ accessToken: getAccessToken() }));
    newSocket.onmessage = (event) => handleMessage(event.data);
    newSocket.onclose = (event) => {
      // The API call refreshes an expired token, or signs out a revoked device.
      if (event.code === ACCESS_REFUSED_CLOSE_CODE) scheduleRefetch(["account"]);
      scheduleReconnect();
    };
    socket = newSocket;
    restartSilenceTimer();
  }

  function handleMessage(text: string): void {
    restartSilenceTimer();
    const message = messageSchema.safeParse(JSON.parse(text)).data;
    if (message?.type === "ready") {
      isReady = true;
      reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
      // Changes made while there was no socket were not announced.
      scheduleRefetch(resourceSchema.options);
    } else if (message?.type === "changed") {
      scheduleRefetch(resourceSchema.options.filter((name) => message.resources.includes(name)));
    }
  }

  function restartSilenceTimer(): void {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(scheduleReconnect, SILENCE_TIMEOUT_MS);
  }

  function disconnectSocket(): void {
    clearTimeout(silenceTimer);
    clearTimeout(reconnectTimer);
    isReady = false;
    if (socket === null) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function scheduleReconnect(): void {
    disconnectSocket();
    // The random part keeps all phones from reconnecting at once after a server restart.
    reconnectTimer = setTimeout(connectSocket, reconnectDelayMs * (1 + Math.random() / 2));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  connectSocket();

  return () => {
    clearInterval(pollTimer);
    disconnectSocket();
  };
}

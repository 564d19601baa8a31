import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { LocalFile } from '@/adapters/files';
import { getRefusal, type Refusal } from '@/services/api/errors';
import type { ChatMessage, ChatMessagePreview } from '@/services/api/generated/types.gen';
import { uploadLocalFile } from '@/services/fileTransfers';
import { deleteLocalFile } from '@/services/localFiles';
import type { Services } from '@/services/startup';
import { getUnsentKey, listKeysWithPrefix } from '@/services/userStorage';

export const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
// An expired session and a rate limit say nothing about the message itself.
const RETRYABLE_STATUSES = [401, 429];

export interface OutgoingMessage {
  conversationId: string;
  /** Stored, because a refusal can mean that the conversation is no longer readable. */
  conversationName: string;
  text: string;
  file?: LocalFile;
  replyTo?: ChatMessagePreview;
}

export interface QueuedMessage extends OutgoingMessage {
  /** The id of the message on the server, and of its file. */
  clientId: string;
  /** The send order. It is independent of the device's clock, which can move back. */
  index: number;
  /** Set only while the file is uploading. */
  uploadProgress?: number;
  isUploaded?: boolean;
  refusal?: Refusal;
}

interface MessageQueueOptions extends Services {
  userId: string;
  orgId: string;
  onSent: (message: ChatMessage) => void;
}

/**
 * One user's unsent messages in one organisation. Each is stored under its own key before it is
 * sent, and removed after the server's acknowledgement. A conversation sends one at a time.
 */
export const createMessageQueue = (options: MessageQueueOptions) => {
  const { adapters, realtime, userId, orgId, onSent } = options;
  const keyPrefix = getUnsentKey(userId, `message:${orgId}:`);
  const store = createStore<QueuedMessage[]>(() => []);
  const sendingConversationIds = new Set<string>();
  const uploadControllers = new Map<string, AbortController>();
  let isRunning = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let nextIndex = 0;

  const findMessage = (clientId: string) =>
    store.getState().find(message => message.clientId === clientId);

  const findNextMessage = (conversationId: string) =>
    store.getState().find(item => item.conversationId === conversationId && !item.refusal);

  const insertMessages = (messages: QueuedMessage[]) =>
    store.setState(items => [...items, ...messages].sort((a, b) => a.index - b.index), true);

  const updateMessage = (clientId: string, changes: Partial<QueuedMessage>) =>
    store.setState(
      items => items.map(item => (item.clientId === clientId ? { ...item, ...changes } : item)),
      true
    );

  const saveChanges = async (clientId: string, changes: Partial<QueuedMessage>) => {
    updateMessage(clientId, changes);
    const message = findMessage(clientId);
    // After the queue stops, sign-out may have erased the user's keys.
    if (message && isRunning) {
      await AsyncStorage.setItem(keyPrefix + clientId, JSON.stringify(message));
    }
  };

  const removeMessage = async (clientId: string) => {
    const message = findMessage(clientId);
    if (!message) return;
    store.setState(items => items.filter(item => item !== message), true);
    uploadControllers.get(clientId)?.abort();
    await AsyncStorage.removeItem(keyPrefix + clientId);
    if (message.file) await deleteLocalFile(adapters, message.file);
  };

  const restoreMessages = async () => {
    const entries = await AsyncStorage.multiGet(await listKeysWithPrefix(keyPrefix));
    insertMessages(entries.flatMap(([, json]) => (json ? [JSON.parse(json)] : [])));
    nextIndex = (store.getState().at(-1)?.index ?? -1) + 1;
  };
  const restoration = restoreMessages();

  const uploadFile = async (clientId: string, file: LocalFile) => {
    const controller = new AbortController();
    uploadControllers.set(clientId, controller);
    try {
      await uploadLocalFile(adapters, {
        orgId,
        id: clientId,
        file,
        signal: controller.signal,
        onProgress: uploadProgress => updateMessage(clientId, { uploadProgress }),
      });
    } finally {
      updateMessage(clientId, { uploadProgress: undefined });
      uploadControllers.delete(clientId);
    }
    await saveChanges(clientId, { isUploaded: true });
  };

  const sendMessage = async (message: QueuedMessage) => {
    const { clientId, conversationId, text, file, replyTo } = message;
    if (file && !message.isUploaded) await uploadFile(clientId, file);
    // During the upload, the message may have been cancelled or another user may have signed in.
    if (!isRunning || !findMessage(clientId)) return;
    const sentMessage = await realtime.sendEvent('message:send', {
      clientId,
      conversationId,
      text,
      fileId: file ? clientId : null,
      replyToSequence: replyTo?.sequence ?? null,
    });
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    onSent(sentMessage);
    await removeMessage(clientId);
  };

  /** Returns false when the message is still pending, and must be retried before the next one. */
  const attemptSend = async (message: QueuedMessage) => {
    try {
      await sendMessage(message);
    } catch (error) {
      const refusal = getRefusal(error);
      if (!refusal || RETRYABLE_STATUSES.includes(refusal.status)) {
        return !findMessage(message.clientId);
      }
      await saveChanges(message.clientId, { refusal });
    }
    return true;
  };

  const scheduleRetry = () => {
    if (!isRunning) return;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(flushQueue, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  };

  const flushConversation = async (conversationId: string) => {
    if (sendingConversationIds.has(conversationId)) return;
    sendingConversationIds.add(conversationId);
    try {
      while (isRunning && realtime.isConnected()) {
        const message = findNextMessage(conversationId);
        if (!message) return;
        if (!(await attemptSend(message))) return scheduleRetry();
      }
    } finally {
      sendingConversationIds.delete(conversationId);
    }
  };

  const flushQueue = () => {
    for (const { conversationId } of store.getState()) void flushConversation(conversationId);
  };

  return {
    store,
    /** Cancels a message, or dequeues one that the server is known to have. */
    removeMessage,
    /** Resolves once the message is stored on the device. */
    enqueueMessage: async (outgoing: OutgoingMessage) => {
      await restoration;
      const message = { ...outgoing, clientId: randomUUID(), index: nextIndex++ };
      await AsyncStorage.setItem(keyPrefix + message.clientId, JSON.stringify(message));
      insertMessages([message]);
      flushQueue();
    },
    retryMessage: async (clientId: string) => {
      await saveChanges(clientId, { refusal: undefined });
      flushQueue();
    },
    /** Sends now and after each reconnect, until the returned function is called. */
    start: () => {
      isRunning = true;
      void restoration.then(flushQueue);
      const unsubscribe = realtime.subscribe('connect', flushQueue);
      return () => {
        isRunning = false;
        unsubscribe();
        clearTimeout(retryTimer);
        uploadControllers.forEach(controller => controller.abort());
      };
    },
  };
};

export type MessageQueue = ReturnType<typeof createMessageQueue>;

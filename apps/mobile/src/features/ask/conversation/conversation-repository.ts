import type { RxDatabase, RxDocument, RxQuery } from 'rxdb/plugins/core';
import { getCollection, purgeRemovedDocuments } from '../../../database/collection-definition';
import type { Cryptography } from '../../../ports/cryptography';
import type { FileStore } from '../../../ports/file-store';
import type { Photo } from '../../../ports/photos';
import {
  conversationCollection,
  messageCollection,
  type Conversation,
  type Message,
  type StoredMessage,
} from './collections';
import { mapFromStoredAnswer, mapToStoredAnswer } from './stored-answer';

const MAX_TITLE_LENGTH = 100;
/** Leaves a timestamp free for a reply that arrives after the next question. */
const MIN_MESSAGE_INTERVAL_MS = 2;

interface NewMessage extends Pick<
  Message,
  'conversationId' | 'role' | 'text' | 'sections' | 'needsSupport'
> {
  viaVoice?: boolean;
  photo?: Photo;
}

export interface ConversationRepository {
  /** Newest first. */
  queryConversations(): RxQuery<Conversation, RxDocument<Conversation>[]>;
  /** Oldest first. */
  queryMessages(conversationId: string): RxQuery<StoredMessage, RxDocument<StoredMessage>[]>;
  queryAllMessages(): RxQuery<StoredMessage, RxDocument<StoredMessage>[]>;
  /** The first message creates its conversation and gives it a title. Resolves to the message's ID. */
  addMessage(message: NewMessage): Promise<string>;
  /** Stores `reply` directly after `question`, even when later questions exist. */
  addReply(
    question: Message,
    reply: Pick<Message, 'text' | 'sections' | 'needsSupport'>,
  ): Promise<void>;
  savePhotoContext(messageId: string, photoContext: string): Promise<void>;
  deleteConversation(conversationId: string): Promise<void>;
}

interface RepositoryPorts {
  cryptography: Cryptography;
  fileStore: FileStore;
}

function createTitle(text: string): string {
  return Array.from(text.replace(/\s+/g, ' ').trim()).slice(0, MAX_TITLE_LENGTH).join('');
}

/** Later than `previousTimestamp` even when the clock was set back, so that order is kept. */
function createNextTimestamp(previousTimestamp: string | undefined): string {
  const earliestTime = previousTimestamp
    ? Date.parse(previousTimestamp) + MIN_MESSAGE_INTERVAL_MS
    : 0;
  return new Date(Math.max(Date.now(), earliestTime)).toISOString();
}

export function mapFromStoredMessage(document: RxDocument<StoredMessage>): Message {
  const { sections, ...message } = document.toJSON() as StoredMessage;
  return { ...message, sections: sections && mapFromStoredAnswer(sections) };
}

export function createConversationRepository(
  database: RxDatabase,
  { cryptography, fileStore }: RepositoryPorts,
): ConversationRepository {
  const conversations = getCollection(database, conversationCollection);
  const messages = getCollection(database, messageCollection);

  function queryMessages(
    conversationId: string,
  ): RxQuery<StoredMessage, RxDocument<StoredMessage>[]> {
    return messages.find({ selector: { conversationId }, sort: [{ createdAt: 'asc' }] });
  }

  async function savePhoto(
    messageId: string,
    { base64, width, height }: Photo,
  ): Promise<Message['photo']> {
    const path = `messages/${messageId}.jpg`;
    await fileStore.writeFile(path, base64);
    return { path, width, height };
  }

  async function insertMessage(
    { photo, sections, viaVoice = false, ...message }: NewMessage,
    createdAt: string,
  ): Promise<string> {
    const id = cryptography.createUuid();
    await messages.insert({
      ...message,
      id,
      viaVoice,
      createdAt,
      photo: photo && (await savePhoto(id, photo)),
      sections: sections && mapToStoredAnswer(sections),
    });
    return id;
  }

  return {
    queryConversations: () => conversations.find({ sort: [{ updatedAt: 'desc' }] }),
    queryMessages,
    queryAllMessages: () => messages.find(),

    // The conversation is written first and deleted last, so that a crash orphans no message.
    async addMessage(message) {
      const conversation = await conversations.findOne(message.conversationId).exec();
      const createdAt = createNextTimestamp(conversation?.updatedAt);
      if (conversation) {
        await conversation.patch({ updatedAt: createdAt });
      } else {
        await conversations.insert({
          id: message.conversationId,
          title: createTitle(message.text),
          createdAt,
          updatedAt: createdAt,
        });
      }
      return insertMessage(message, createdAt);
    },

    async addReply({ conversationId, createdAt }, reply) {
      const replyTime = new Date(Date.parse(createdAt) + 1);
      await insertMessage({ ...reply, conversationId, role: 'assistant' }, replyTime.toISOString());
    },

    async savePhotoContext(messageId, photoContext) {
      const message = await messages.findOne(messageId).exec();
      await message?.incrementalPatch({ photoContext });
    },

    async deleteConversation(conversationId) {
      for (const { photo } of await queryMessages(conversationId).exec()) {
        if (photo) await fileStore.deleteFile(photo.path);
      }
      await queryMessages(conversationId).remove();
      await conversations.findOne(conversationId).remove();
      await purgeRemovedDocuments(messages);
      await purgeRemovedDocuments(conversations);
    },
  };
}

import type { Answer } from '@companion/contracts/chat';
import type { CollectionDefinition } from '../../../database/collection-definition';

export interface Conversation {
  id: string;
  title: string;
  createdAt: string;
  updatedAt: string;
}

export interface Message {
  id: string;
  conversationId: string;
  role: 'user' | 'assistant';
  /** The question, the answer's summary, or a refusal. */
  text: string;
  sections?: Answer;
  viaVoice: boolean;
  createdAt: string;
  photo?: { path: string; width: number; height: number };
  /** What the vision model found in `photo`. Retries and follow-ups reuse it. */
  photoContext?: string;
}

const ID_FIELD = { type: 'string', maxLength: 64 } as const;
const TIMESTAMP_FIELD = { type: 'string', format: 'date-time', maxLength: 24 } as const;

export const conversationCollection: CollectionDefinition<Conversation> = {
  name: 'conversations',
  schema: {
    version: 0,
    type: 'object',
    primaryKey: 'id',
    properties: {
      id: ID_FIELD,
      title: { type: 'string' },
      createdAt: TIMESTAMP_FIELD,
      updatedAt: TIMESTAMP_FIELD,
    },
    required: ['id', 'title', 'createdAt', 'updatedAt'],
    indexes: ['updatedAt'],
  },
};

export const messageCollection: CollectionDefinition<Message> = {
  name: 'messages',
  schema: {
    version: 0,
    type: 'object',
    primaryKey: 'id',
    properties: {
      id: ID_FIELD,
      conversationId: ID_FIELD,
      role: { type: 'string', enum: ['user', 'assistant'] },
      text: { type: 'string' },
      sections: { type: 'object' },
      viaVoice: { type: 'boolean' },
      createdAt: TIMESTAMP_FIELD,
      photo: { type: 'object' },
      photoContext: { type: 'string' },
    },
    required: ['id', 'conversationId', 'role', 'text', 'viaVoice', 'createdAt'],
    indexes: [['conversationId', 'createdAt']],
  },
};

export const conversationsCollections = [conversationCollection, messageCollection];

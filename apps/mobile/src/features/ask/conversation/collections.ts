import type { Answer } from '@companion/contracts/chat';
import { z } from 'zod';
import {
  selectLaterDocument,
  type CollectionDefinition,
} from '../../../database/collection-definition';
import { storedAnswerSchema } from './stored-answer';

const conversationSchema = z.object({
  id: z.string(),
  title: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Conversation = z.infer<typeof conversationSchema>;

const storedMessageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  role: z.enum(['user', 'assistant']),
  /** The question, the answer's summary, or a refusal. */
  text: z.string(),
  sections: storedAnswerSchema.optional(),
  /** The model's flag on a refusal. An answer has it in `sections`. */
  needsSupport: z.boolean().optional(),
  viaVoice: z.boolean(),
  createdAt: z.iso.datetime(),
  photo: z.object({ path: z.string(), width: z.number(), height: z.number() }).optional(),
  /** What the vision model found in `photo`. Retries and follow-ups reuse it. */
  photoContext: z.string().optional(),
});
export type StoredMessage = z.infer<typeof storedMessageSchema>;

export interface Message extends Omit<StoredMessage, 'sections'> {
  sections?: Answer;
}

const ID_FIELD = { type: 'string', maxLength: 64 } as const;
const TIMESTAMP_FIELD = { type: 'string', format: 'date-time', maxLength: 24 } as const;

export const conversationCollection: CollectionDefinition<Conversation> = {
  name: 'conversations',
  backupRules: { mergeDocuments: selectLaterDocument },
  documentSchema: conversationSchema,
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

export const messageCollection: CollectionDefinition<StoredMessage> = {
  name: 'messages',
  backupRules: { getFilePath: ({ photo }) => photo?.path },
  documentSchema: storedMessageSchema,
  // Version 1 adds the optional needsSupport.
  migrationStrategies: { 1: (message: StoredMessage) => message },
  schema: {
    version: 1,
    type: 'object',
    primaryKey: 'id',
    properties: {
      id: ID_FIELD,
      conversationId: ID_FIELD,
      role: { type: 'string', enum: ['user', 'assistant'] },
      text: { type: 'string' },
      sections: { type: 'object' },
      needsSupport: { type: 'boolean' },
      viaVoice: { type: 'boolean' },
      createdAt: TIMESTAMP_FIELD,
      photo: { type: 'object' },
      photoContext: { type: 'string' },
    },
    required: ['id', 'conversationId', 'role', 'text', 'viaVoice', 'createdAt'],
    indexes: [['conversationId', 'createdAt']],
  },
};

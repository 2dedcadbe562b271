import { z } from 'zod';
import { languageSchema } from './language';

/** The response of GET /info, which needs no install ID because it precedes consent. */
export const serverInfoSchema = z.object({
  /** Who runs the models, as shown on the consent sheet. */
  modelProviderName: z.string(),
  voiceName: z.string(),
  voiceLanguages: z.array(languageSchema),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

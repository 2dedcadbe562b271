import { languageSchema } from '@companion/contracts/language';
import { useEffect, useEffectEvent } from 'react';
import { useLanguage } from '../../../../i18n/language-context';
import { useDependencies } from '../../../../ports/dependencies';
import { defineSetting, useSetting } from '../../../../services/preferences';

/** The server's latest answer, and until then its default `VOICE_LANGUAGES`. */
const voiceLanguagesSetting = defineSetting('device.voiceLanguages', languageSchema.array(), [
  'en',
  'ur',
  'ms',
  'fr',
]);

/** Whether the server can narrate in the interface language. */
export function useHasVoice(): boolean {
  const { aiService } = useDependencies();
  const language = useLanguage();
  const [voiceLanguages, setVoiceLanguages] = useSetting(voiceLanguagesSetting);
  const saveVoiceLanguages = useEffectEvent(setVoiceLanguages);

  useEffect(() => {
    const abortController = new AbortController();
    aiService.getServerInfo(abortController.signal).then(
      (serverInfo) => saveVoiceLanguages(serverInfo.voiceLanguages),
      // Stories work offline, where the saved languages apply.
      () => undefined,
    );
    return () => abortController.abort();
  }, [aiService]);

  return voiceLanguages.includes(language);
}

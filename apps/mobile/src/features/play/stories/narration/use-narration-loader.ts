import { useState } from 'react';
import { z } from 'zod';
import { useDependencies } from '../../../../ports/dependencies';
import { defineSetting, useSetting } from '../../../../services/preferences';
import { createNarrationCache } from './narration-cache';
import { createNarrationLoader, type NarrationLoader } from './narration-loader';

const narrationVoiceSetting = defineSetting('narrationVoice', z.string().nullable(), null);

/** Returns the same loader on every render. */
export function useNarrationLoader(): NarrationLoader {
  const dependencies = useDependencies();
  const [savedVoiceName, saveVoiceName] = useSetting(narrationVoiceSetting);
  const [loader] = useState(() =>
    createNarrationLoader(
      dependencies,
      createNarrationCache({ ...dependencies, savedVoiceName, saveVoiceName }),
    ),
  );
  return loader;
}

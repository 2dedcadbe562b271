import { useState } from 'react';
import type { CalligraphyText } from './calligraphy-texts';

/** Resolves to a base64 PNG of `text` over the background. */
export type TypesetCalligraphy = (
  backgroundBase64: string,
  text: CalligraphyText,
  signal: AbortSignal,
) => Promise<string>;

export interface TypesettingJob {
  backgroundUri: string;
  text: CalligraphyText;
  resolve: (pngBase64: string) => void;
  reject: (error: unknown) => void;
}

interface Typesetting {
  /** Completes only while the screen renders it in a CalligraphyCanvas. */
  job: TypesettingJob | undefined;
  typesetCalligraphy: TypesetCalligraphy;
}

export function useTypesetting(): Typesetting {
  const [job, setJob] = useState<TypesettingJob>();

  const typesetCalligraphy: TypesetCalligraphy = (backgroundBase64, text, signal) =>
    new Promise<string>((resolve, reject) => {
      const rejectAsAborted = (): void => reject(new Error('Typesetting was aborted'));
      signal.addEventListener('abort', rejectAsAborted);
      if (signal.aborted) rejectAsAborted();
      else
        setJob({
          backgroundUri: `data:image/jpeg;base64,${backgroundBase64}`,
          text,
          resolve,
          reject,
        });
    }).finally(() => setJob(undefined));

  return { job, typesetCalligraphy };
}

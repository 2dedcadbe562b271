import type { HadithEvidence } from '@companion/contracts/evidence';

/**
 * Returns undefined for the Prophet, whom the text itself names, and for an uncertain speaker.
 * Release 1.0.0 stored no `isSpeakerCertain`, and named another speaker only when it was certain.
 */
export function getLabelledSpeaker({
  speaker,
  isSpeakerCertain = true,
}: HadithEvidence): Exclude<HadithEvidence['speaker'], 'prophet'> | undefined {
  return isSpeakerCertain && speaker !== 'prophet' ? speaker : undefined;
}

import type { ImageRefusal, ImageRequest } from '@companion/contracts/images';
import type { Dependencies } from '../../ports/dependencies';
import { IMAGE_COST_GEMS } from '../../services/wallet';
import type { CalligraphyText } from './calligraphy-texts';
import { HOLD_OWNER, resolveHold, type StudioRepositories } from './resolve-holds';
import type { TypesetCalligraphy } from './use-typesetting';

export interface GenerationInput extends ImageRequest {
  /** Set over the generated image. Undefined unless the style is calligraphy. */
  text: CalligraphyText | undefined;
}

type GenerationResult =
  | { status: 'saved'; imageId: string }
  | ({ status: 'refused' } & ImageRefusal)
  | { status: 'insufficient_gems' }
  | { status: 'cancelled' };

interface GenerationDependencies
  extends StudioRepositories, Pick<Dependencies, 'aiService' | 'cryptography'> {
  typesetCalligraphy: TypesetCalligraphy;
}

/** Holds the gems, then spends them if the image reaches the gallery and refunds them otherwise. */
export async function generateImage(
  dependencies: GenerationDependencies,
  { prompt, style, text }: GenerationInput,
  signal: AbortSignal,
): Promise<GenerationResult> {
  const { aiService, cryptography, galleryRepository, walletRepository, typesetCalligraphy } =
    dependencies;
  const isCancelled = (): boolean => signal.aborted;
  if (isCancelled()) return { status: 'cancelled' };

  const id = cryptography.createUuid();
  const isHeld = await walletRepository.holdGems({ id, owner: HOLD_OWNER, gems: IMAGE_COST_GEMS });
  if (!isHeld) return { status: 'insufficient_gems' };

  try {
    const outcome = await aiService.generateImage({ prompt, style }, signal);
    if (outcome.status === 'refused') return outcome;

    const base64 = text
      ? await typesetCalligraphy(outcome.imageBase64, text, signal)
      : outcome.imageBase64;
    if (isCancelled()) return { status: 'cancelled' };

    await galleryRepository.saveImage({ id, prompt, style, verseRef: text?.ref }, base64);
    return { status: 'saved', imageId: id };
  } finally {
    // A hold that cannot be resolved now is resolved at the next launch.
    await resolveHold(dependencies, id).catch(() => undefined);
  }
}

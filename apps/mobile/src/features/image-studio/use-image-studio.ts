import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useDependencies } from '../../ports/dependencies';
import type { ContentState } from '../../services/content';
import { useRequestApproval } from '../../services/parent-gate';
import { useAiRequest, type RequestErrorCode } from '../../services/requests';
import { IMAGE_COST_GEMS, useWallet, useWalletRepository } from '../../services/wallet';
import { getDefaultChoice } from './calligraphy-texts';
import { generateImage, type GenerationInput } from './generate-image';
import {
  applyDraftChanges,
  findDraftProblem,
  type DraftProblem,
  type ImageDraft,
} from './image-draft';
import { useCalligraphyText } from './use-calligraphy-text';
import { useGalleryRepository } from './use-gallery-repository';
import { useTypesetting, type TypesettingJob } from './use-typesetting';

interface Rejection {
  reason: DraftProblem;
  /** A model's own refusal. */
  text?: string;
}

interface ImageStudio {
  draft: ImageDraft;
  textState: ContentState<unknown>;
  rejection: Rejection | undefined;
  requestError: { code: RequestErrorCode; retryTime?: number } | undefined;
  isGenerating: boolean;
  typesettingJob: TypesettingJob | undefined;
  updateDraft: (changes: Partial<ImageDraft>) => void;
  submitDraft: () => void;
  cancelGeneration: () => void;
}

export function useImageStudio(): ImageStudio {
  const router = useRouter();
  const { aiService, cryptography, haptics } = useDependencies();
  const requestApproval = useRequestApproval();
  const wallet = useWallet();
  const walletRepository = useWalletRepository();
  const galleryRepository = useGalleryRepository();
  const { job, typesetCalligraphy } = useTypesetting();
  const [rejection, setRejection] = useState<Rejection>();
  const [draft, setDraft] = useState<ImageDraft>(() => ({
    prompt: '',
    style: 'geometric',
    choice: getDefaultChoice(),
  }));
  const textState = useCalligraphyText(draft.choice);

  function openStore(): void {
    router.navigate(`/store?required=${IMAGE_COST_GEMS}`);
  }

  const request = useAiRequest(async (input: GenerationInput, signal) => {
    if (!(await requestApproval())) return;
    const dependencies = {
      aiService,
      cryptography,
      walletRepository,
      galleryRepository,
      typesetCalligraphy,
    };
    const result = await generateImage(dependencies, input, signal);
    if (signal.aborted) return;
    if (result.status === 'refused') setRejection(result);
    if (result.status === 'insufficient_gems') openStore();
    if (result.status === 'saved') {
      haptics.playEffect('success');
      router.push(`/image-studio/${result.imageId}`);
    }
  });

  function submitDraft(): void {
    const isCalligraphy = draft.style === 'calligraphy';
    if (isCalligraphy && textState.status !== 'ready') return;
    const prompt = draft.prompt.trim();
    const problem = findDraftProblem({ ...draft, prompt }, textState.value === undefined);
    // The prompt is validated before the balance, so a refused prompt never opens the store.
    const isRejected = problem !== undefined && problem !== 'empty';
    if (!isRejected && wallet && wallet.gems < IMAGE_COST_GEMS) {
      openStore();
      return;
    }
    setRejection(problem && { reason: problem });
    if (problem) return;
    request.start({
      prompt,
      style: draft.style,
      text: isCalligraphy ? textState.value : undefined,
    });
  }

  function updateDraft(changes: Partial<ImageDraft>): void {
    setDraft((current) => applyDraftChanges(current, changes));
    setRejection(undefined);
    request.reset();
  }

  return {
    draft,
    textState,
    rejection,
    requestError: request.state.status === 'error' ? request.state : undefined,
    isGenerating: request.state.status === 'pending',
    typesettingJob: job,
    updateDraft,
    submitDraft,
    cancelGeneration: request.reset,
  };
}

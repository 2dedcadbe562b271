import { findPromptViolation } from '@companion/moderation/image-prompt-rules';
import { MAX_IMAGE_PROMPT_LENGTH, type ImageRefusalReason } from '@companion/contracts/images';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useDependencies } from '../../ports/dependencies';
import { useRequestApproval } from '../../services/parent-gate';
import { useAiRequest, type RequestErrorCode } from '../../services/requests';
import { IMAGE_COST_GEMS, useWallet, useWalletRepository } from '../../services/wallet';
import { getDefaultCalligraphyText } from './calligraphy-texts';
import { generateImage, type ImageDraft } from './generate-image';
import { useGalleryRepository } from './use-gallery-repository';
import { useTypesetting, type TypesettingJob } from './use-typesetting';

export type PromptProblem = ImageRefusalReason | 'empty' | 'too_long';

interface ImageStudio {
  draft: ImageDraft;
  promptProblem: PromptProblem | undefined;
  errorCode: RequestErrorCode | undefined;
  isGenerating: boolean;
  typesettingJob: TypesettingJob | undefined;
  updateDraft: (changes: Partial<ImageDraft>) => void;
  submitDraft: () => void;
  cancelGeneration: () => void;
}

function findPromptProblem(prompt: string): PromptProblem | undefined {
  if (prompt === '') return 'empty';
  if (prompt.length > MAX_IMAGE_PROMPT_LENGTH) return 'too_long';
  return findPromptViolation(prompt);
}

export function useImageStudio(): ImageStudio {
  const router = useRouter();
  const { aiService, cryptography, haptics } = useDependencies();
  const requestApproval = useRequestApproval();
  const wallet = useWallet();
  const walletRepository = useWalletRepository();
  const galleryRepository = useGalleryRepository();
  const { job, typesetCalligraphy } = useTypesetting();
  const [promptProblem, setPromptProblem] = useState<PromptProblem>();
  const [draft, setDraft] = useState<ImageDraft>(() => ({
    prompt: '',
    style: 'geometric',
    calligraphyText: getDefaultCalligraphyText(),
  }));

  function openStore(): void {
    router.navigate(`/store?required=${IMAGE_COST_GEMS}`);
  }

  const request = useAiRequest(async (submittedDraft: ImageDraft, signal) => {
    if (!(await requestApproval())) return;
    const dependencies = {
      aiService,
      cryptography,
      walletRepository,
      galleryRepository,
      typesetCalligraphy,
    };
    const result = await generateImage(dependencies, submittedDraft, signal);
    if (signal.aborted) return;
    if (result.status === 'refused') setPromptProblem(result.reason);
    if (result.status === 'insufficient_gems') openStore();
    if (result.status === 'saved') {
      haptics.playEffect('success');
      router.push(`/image-studio/${result.imageId}`);
    }
  });

  function submitDraft(): void {
    const prompt = draft.prompt.trim();
    const problem = findPromptProblem(prompt);
    // The prompt is validated before the balance, so a refused prompt never opens the store.
    const isRejected = problem !== undefined && problem !== 'empty';
    if (!isRejected && wallet && wallet.gems < IMAGE_COST_GEMS) {
      openStore();
      return;
    }
    setPromptProblem(problem);
    if (!problem) request.start({ ...draft, prompt });
  }

  function updateDraft(changes: Partial<ImageDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
    setPromptProblem(undefined);
    request.reset();
  }

  return {
    draft,
    promptProblem,
    errorCode: request.state.status === 'error' ? request.state.code : undefined,
    isGenerating: request.state.status === 'pending',
    typesettingJob: job,
    updateDraft,
    submitDraft,
    cancelGeneration: request.reset,
  };
}

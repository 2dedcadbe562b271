import { createContext, use, useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DependenciesContext, useDependencies } from '../../ports/dependencies';
import { useFailureToast } from '../../ui';
import { useSettingValue } from '../preferences';
import { ChallengeSheet } from './challenge-sheet';
import { guardExits } from './guard-exits';
import { parentGateSetting, useIsChildMode } from './parent-gate-settings';

/** Resolves to true when a parent has passed the gate. It never rejects. */
type VerifyParent = () => Promise<boolean>;

const ParentGateContext = createContext<VerifyParent | undefined>(undefined);

export function ParentGateProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation(['parent-gate', 'common']);
  const dependencies = useDependencies();
  const showFailure = useFailureToast();
  const isChildMode = useIsChildMode();
  const [challenge, setChallenge] = useState<{
    startTime: number;
    resolve: (isPassed: boolean) => void;
  }>();

  const verifyParent = useCallback(async () => {
    const result = await dependencies.deviceAuthentication
      .authenticateUser({ promptMessage: t('prompt'), cancelLabel: t('common:cancel') })
      .catch(showFailure);
    if (result !== 'unavailable') return result === 'passed';

    const isPassed = await new Promise<boolean>((resolve) =>
      setChallenge({ startTime: Date.now(), resolve }),
    );
    setChallenge(undefined);
    return isPassed;
  }, [dependencies, showFailure, t]);

  const guardedDependencies = useMemo(
    () => (isChildMode ? guardExits(dependencies, verifyParent) : dependencies),
    [dependencies, isChildMode, verifyParent],
  );

  return (
    <ParentGateContext value={verifyParent}>
      <DependenciesContext value={guardedDependencies}>{children}</DependenciesContext>
      {challenge && <ChallengeSheet key={challenge.startTime} onResult={challenge.resolve} />}
    </ParentGateContext>
  );
}

export function useVerifyParent(): VerifyParent {
  const verifyParent = use(ParentGateContext);
  if (!verifyParent) throw new Error('useVerifyParent requires a ParentGateProvider');
  return verifyParent;
}

/** For buying, spending and deleting. Resolves to true at once while the parent gate is off. */
export function useRequestApproval(): VerifyParent {
  const isGateOn = useSettingValue(parentGateSetting);
  const verifyParent = useVerifyParent();
  return async () => !isGateOn || verifyParent();
}

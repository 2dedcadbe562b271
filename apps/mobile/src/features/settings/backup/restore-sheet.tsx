import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { onboardedSetting, useSetting } from '../../../services/preferences';
import { Button, Notice, ProgressBar, Sheet, Text } from '../../../ui';
import { pendingRestoreSetting } from './restore-setting';
import { useRestore } from './use-restore';

/** Closing it after a restore also completes onboarding, because the backup holds its choices. */
export function RestoreSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['settings/backup', 'common']);
  const { state, startTask } = useRestore();
  const [pendingRestore, setPendingRestore] = useSetting(pendingRestoreSetting);
  const [, setOnboarded] = useSetting(onboardedSetting);
  const isRestored = state.status === 'done' && state.result === 'restored';

  function closeSheet(): void {
    if (state.status === 'running') return;
    if (pendingRestore) setPendingRestore(null);
    if (isRestored) setOnboarded(true);
    onClose();
  }

  function renderContent(): ReactNode {
    if (state.status === 'running') {
      return (
        <>
          <Text>{t('restore.running')}</Text>
          <ProgressBar label={t('restore.title')} fraction={state.fraction} />
        </>
      );
    }
    if (isRestored) {
      return (
        <>
          <Notice tone="success" icon={CircleCheck} title={t('restore.done')} />
          <Button label={t('common:done')} onPress={closeSheet} />
        </>
      );
    }
    const problem = state.status === 'failed' ? state.code : pendingRestore;
    return (
      <>
        {problem && problem !== 'requested' ? (
          <Notice
            tone="danger"
            icon={TriangleAlert}
            title={t(`restore.problems.${problem}.title`)}
            message={t(`restore.problems.${problem}.message`)}
          />
        ) : (
          <Text>{t('restore.explanation')}</Text>
        )}
        <Button icon={FolderOpen} label={t('restore.chooseFile')} onPress={startTask} />
      </>
    );
  }

  return (
    <Sheet title={t('restore.title')} onClose={closeSheet}>
      {renderContent()}
    </Sheet>
  );
}

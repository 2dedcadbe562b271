import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import { Button, IconButton, Sheet, Text, useCopyText, useFailureToast } from '../../../ui';
import { isIncompleteScan, type Scan } from './collections';
import { useScanRepository } from './use-scans';

interface ScanMenuProps {
  scan: Scan;
  onDeleted?: () => void;
}

/** A button that offers to copy, share or delete a saved scan. */
export function ScanMenu(props: ScanMenuProps): ReactNode {
  const { t } = useTranslation('scan/history');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('menu.title')} onPress={() => setIsOpen(true)} />
      {isOpen && <ScanSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ScanSheet({
  scan,
  onDeleted,
  onClose,
}: ScanMenuProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['scan/history', 'common']);
  const { sharing } = useDependencies();
  const repository = useScanRepository();
  const copyText = useCopyText();
  const showFailure = useFailureToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function formatScan(): string {
    if (!scan.verdict) return scan.resultText;
    const lines = [
      scan.title,
      t(`verdicts.${scan.verdict}`),
      isIncompleteScan(scan) && t('history.incomplete'),
      scan.sourceText,
      t('menu.notCertified'),
    ];
    return lines.filter(Boolean).join('\n');
  }

  function copyScan(): void {
    onClose();
    copyText(formatScan());
  }

  function shareScan(): void {
    // iOS presents the share sheet from the open menu, and would dismiss the two together.
    void sharing.shareText(formatScan()).catch(showFailure).finally(onClose);
  }

  function deleteScan(): void {
    onClose();
    repository.deleteScan(scan.id).then(onDeleted, showFailure);
  }

  // Both steps share one sheet, because iOS cannot present a modal while it dismisses another.
  if (isConfirming) {
    return (
      <Sheet title={t('menu.deleteTitle')} onClose={onClose}>
        <Text color="textMuted">{t('menu.deleteMessage')}</Text>
        <Button variant="danger" label={t('common:delete')} onPress={deleteScan} />
        <Button variant="plain" label={t('common:cancel')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('menu.title')} onClose={onClose}>
      <Button variant="secondary" icon={Copy} label={t('common:copy')} onPress={copyScan} />
      <Button variant="secondary" icon={Share} label={t('common:share')} onPress={shareScan} />
      <Button
        variant="danger"
        icon={Trash}
        label={t('common:delete')}
        onPress={() => setIsConfirming(true)}
      />
    </Sheet>
  );
}

import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '../../../../ui';
import { NameSheet } from './name-sheet';
import type { MosqueEditor } from './use-mosque-editor';

export function EditorSheet({ editor }: { editor: MosqueEditor }): ReactNode {
  const { t } = useTranslation('play/mosque-builder');
  const router = useRouter();

  function closeSheet(): void {
    editor.setSheetName(undefined);
  }

  function openCity(): void {
    closeSheet();
    router.dismissTo('/mosques');
  }

  if (!editor.sheetName) return null;
  if (editor.sheetName === 'cityFull') {
    return (
      <Sheet title={t('finish.cityFullTitle')} onClose={closeSheet}>
        <Text>{t('finish.cityFullMessage')}</Text>
        <Button label={t('finish.openCity')} onPress={openCity} />
      </Sheet>
    );
  }
  return <NameSheet editor={editor} onClose={closeSheet} />;
}

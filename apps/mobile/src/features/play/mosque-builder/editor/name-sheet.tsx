import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '../../../../ui';
import type { MosqueEditor } from './use-mosque-editor';

const MAX_NAME_LENGTH = 40;

interface NameSheetProps {
  editor: MosqueEditor;
  onClose: () => void;
}

/** The name is autosaved while it is typed, so dismissing the sheet restores the previous one. */
export function NameSheet({ editor, onClose }: NameSheetProps): ReactNode {
  const { t } = useTranslation(['play/mosque-builder', 'common']);
  const [previousName] = useState(editor.nameText);

  function cancelNaming(): void {
    editor.setNameText(previousName);
    onClose();
  }

  const isFinishing = editor.sheetName === 'finish';
  const submitName = isFinishing ? editor.addToCity : onClose;
  return (
    <Sheet title={t('name.title')} onClose={cancelNaming}>
      <TextField
        label={t('name.label')}
        placeholder={t('name.default')}
        value={editor.nameText}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={editor.setNameText}
        onSubmitEditing={submitName}
      />
      <Button label={isFinishing ? t('finish.addToCity') : t('common:done')} onPress={submitName} />
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, TextField } from '../../../../ui';
import type { NoteDraft } from './use-note-draft';

export function NoteField({ draft }: { draft: NoteDraft }): ReactNode {
  const { t } = useTranslation(['worship/quran', 'common']);
  return (
    <>
      <TextField
        label={t('verse.yourNote')}
        value={draft.text ?? ''}
        onChangeText={draft.setText}
        errorMessage={draft.errorMessage}
        multiline
        autoFocus
        style={{ minHeight: 110, maxHeight: 180 }}
      />
      <Row gap="sm">
        <Button
          variant="plain"
          label={t('common:cancel')}
          onPress={() => draft.setText(undefined)}
        />
        <Button
          label={t('common:save')}
          onPress={() => draft.saveDraft()}
          style={{ flexGrow: 1 }}
        />
      </Row>
    </>
  );
}

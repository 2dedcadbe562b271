import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../ui';
import { useScanRepository } from '../history';
import { createScanContent } from './halal-result';
import type { SavedResult } from './saved-result-gate';
import { TextEntrySheet } from './text-entry-sheet';

const MAX_NAME_LENGTH = 120;
const MAX_ANSWER_LENGTH = 4000;

/** The user's own name for the product, and what its manufacturer told them. */
export function ProductNotes({ scan, result }: SavedResult): ReactNode {
  const { t } = useTranslation('scan/halal');
  const repository = useScanRepository();
  const [editedField, setEditedField] = useState<'name' | 'answer'>();
  const closeSheet = (): void => setEditedField(undefined);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Tag}
          title={t('product.name')}
          subtitle={scan.title ?? t('product.addName')}
          onPress={() => setEditedField('name')}
        />
        <ListRow
          icon={MessageSquareText}
          title={t('product.answer')}
          subtitle={result.manufacturerAnswer ?? t('product.addAnswer')}
          onPress={() => setEditedField('answer')}
        />
      </ListGroup>
      {editedField === 'name' && (
        <TextEntrySheet
          title={t('product.name')}
          placeholder={t('product.addName')}
          initialText={scan.title ?? ''}
          maxLength={MAX_NAME_LENGTH}
          saveText={(title) => repository.updateScan(scan.id, { title })}
          onClose={closeSheet}
        />
      )}
      {editedField === 'answer' && (
        <TextEntrySheet
          isMultiline
          title={t('product.answer')}
          placeholder={t('product.addAnswer')}
          hint={t('product.answerHint')}
          initialText={result.manufacturerAnswer ?? ''}
          maxLength={MAX_ANSWER_LENGTH}
          saveText={(manufacturerAnswer) =>
            repository.updateScan(scan.id, createScanContent({ ...result, manufacturerAnswer }))
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { Sheet } from '../../../../ui';
import { usePositionLabels } from '../use-position-labels';
import { NoteField } from './note-field';
import { useNoteDraft } from './use-note-draft';
import { VerseActions } from './verse-actions';
import { VerseDetails } from './verse-details';
import { VerseImage } from './verse-image';

export function VerseSheet({
  verseId,
  onPlay,
  onClose,
}: {
  verseId: number;
  onPlay: () => void;
  onClose: () => void;
}): ReactNode {
  const { getVerseLabel } = usePositionLabels();
  const [isSharing, setIsSharing] = useState(false);
  const noteDraft = useNoteDraft(verseId);
  const saveAndClose = (): void => noteDraft.saveDraft(onClose);
  const isEditingNote = noteDraft.text !== undefined;
  return (
    <Sheet title={getVerseLabel(verseId)} onClose={saveAndClose}>
      {isEditingNote && <NoteField draft={noteDraft} />}
      {isSharing && <VerseImage verseId={verseId} />}
      {!isEditingNote && !isSharing && (
        <>
          <VerseActions
            verseId={verseId}
            onPlay={onPlay}
            onEditNote={noteDraft.startEditing}
            onShare={() => setIsSharing(true)}
            onClose={onClose}
          />
          <VerseDetails verseId={verseId} />
        </>
      )}
    </Sheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import type { Photo, PhotoSource } from '../../../ports/photos';

type SelectionState =
  { status: 'idle' } | { status: 'selecting' | 'denied' | 'failed'; source: PhotoSource };

interface PhotoSelectionControls {
  state: SelectionState;
  selectPhoto: (source: PhotoSource) => void;
}

export function usePhotoSelection(onPhotoSelected: (photo: Photo) => void): PhotoSelectionControls {
  const { t } = useTranslation(['scan/history', 'common']);
  const { photos } = useDependencies();
  const [state, setState] = useState<SelectionState>({ status: 'idle' });

  function selectPhoto(source: PhotoSource): void {
    setState({ status: 'selecting', source });
    const labels = {
      title: t('picker.crop'),
      confirm: t('common:done'),
      cancel: t('common:cancel'),
    };
    photos.selectPhoto(source, labels).then(
      (selection) => {
        setState(selection.status === 'denied' ? { status: 'denied', source } : { status: 'idle' });
        if (selection.status === 'selected') onPhotoSelected(selection.photo);
      },
      () => setState({ status: 'failed', source }),
    );
  }

  return { state, selectPhoto };
}

import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../ui';
import type { NarrationControls } from './use-narration';

const FILL_STYLE = { flex: 1 };

export function NarrationButton({ narration }: { narration: NarrationControls }): ReactNode {
  const { t } = useTranslation(['play/stories', 'common']);
  const { state, play, pause } = narration;
  if (state.status === 'loading') {
    // `isLoading` would disable the button, and a slow download must stay cancellable.
    return (
      <Button
        label={t('narration.loading')}
        accessibilityHint={t('common:cancel')}
        icon={Hourglass}
        onPress={pause}
        style={FILL_STYLE}
      />
    );
  }
  if (state.status === 'playing') {
    return <Button label={t('narration.pause')} icon={Pause} onPress={pause} style={FILL_STYLE} />;
  }
  const label = state.status === 'error' ? t('common:retry') : t('narration.play');
  return <Button label={label} icon={Play} onPress={play} style={FILL_STYLE} />;
}

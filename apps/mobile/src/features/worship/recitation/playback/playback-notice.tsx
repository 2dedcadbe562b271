import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../ui';
import { usePlayback } from '../recitation-context';

export function PlaybackNotice(): ReactNode {
  const { t } = useTranslation('worship/recitation');
  const status = usePlayback((state) => state?.status);
  if (status !== 'offline' && status !== 'failed') return null;
  return <Notice tone="danger" message={t(`player.${status}`)} />;
}

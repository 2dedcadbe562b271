import type { DailySetId } from '@companion/knowledge-base/supplications/supplication-schema';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, StarBadge, Text } from '../../../ui';
import { useSetStatus } from './counter/use-set-progress';
import { OCCASION_ICONS } from './occasion-icons';

const TILE_STYLE = { flexBasis: '40%', flexGrow: 1 } as const;

interface DailySetTileProps {
  setId: DailySetId;
  title: string;
  entryCount: number;
}

export function DailySetTile({ setId, title, entryCount }: DailySetTileProps): ReactNode {
  const { t } = useTranslation('worship/adhkar');
  const { isComplete, label = t('supplicationCount', { count: entryCount }) } = useSetStatus(setId);
  return (
    <Card
      aria-label={title}
      accessibilityHint={label}
      style={TILE_STYLE}
      onPress={() => router.push(`/adhkar/${setId}`)}
    >
      <StarBadge
        icon={isComplete ? Check : OCCASION_ICONS[setId]}
        tone={isComplete ? 'success' : 'primary'}
        size={48}
        isSolid
      />
      <Column gap="none" align="flex-start">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      </Column>
    </Card>
  );
}

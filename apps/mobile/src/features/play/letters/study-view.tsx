import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useLanguage } from '../../../i18n/language-context';
import { SourceLinks } from '../../../services/sources';
import {
  Button,
  Column,
  IconButton,
  ProgressBar,
  Row,
  Screen,
  spacing,
  Text,
  useAnnouncement,
} from '../../../ui';
import { ArabicPanel } from './arabic-panel';
import type { Lesson } from './lessons';
import { LetterDetails } from './letter-details';

interface StudyViewProps {
  lesson: Lesson;
  title: string;
  onFinish: () => void;
}

/** Presents the lesson's items one at a time. */
export function StudyView({ lesson, title, onFinish }: StudyViewProps): ReactNode {
  const { t } = useTranslation('play/letters');
  const language = useLanguage();
  const [itemIndex, setItemIndex] = useState(0);
  const item = lesson.items[itemIndex];
  const isLastItem = itemIndex === lesson.items.length - 1;
  useAnnouncement(item?.name[language]);

  if (!item) return null;
  const footer = (
    <Row gap="sm" align="stretch">
      <IconButton
        variant="secondary"
        icon={ChevronLeft}
        isDirectional
        label={t('previous')}
        isDisabled={itemIndex === 0}
        onPress={() => setItemIndex(itemIndex - 1)}
      />
      <Button
        label={isLastItem ? t('startExercises') : t('next')}
        onPress={isLastItem ? onFinish : () => setItemIndex(itemIndex + 1)}
        style={{ flex: 1 }}
      />
    </Row>
  );
  return (
    <Screen title={title} layout="bare" footer={footer}>
      {/* The key scrolls each item to its top. */}
      <ScrollView key={itemIndex} contentContainerStyle={{ gap: spacing.lg, padding: spacing.lg }}>
        <ProgressBar label={title} fraction={(itemIndex + 1) / lesson.items.length} />
        <ArabicPanel kind={lesson.kind} arabic={item.arabic} caption={item.name[language]} />
        <Column gap="none" align="center">
          <Text variant="lead" isCentered>
            {item.description[language]}
          </Text>
          {item.ref && <SourceLinks sourceRefs={[item.ref]} />}
        </Column>
        {lesson.kind === 'letters' && <LetterDetails letter={item.arabic} />}
      </ScrollView>
    </Screen>
  );
}

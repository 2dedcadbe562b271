import type { Answer, AnswerBlock, RecitationBlock } from '@companion/contracts/chat';
import type { Language } from '@companion/contracts/language';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useSourceLabel } from '../../../../services/sources';
import { Column, Row, Text } from '../../../../ui';

interface BlockProps<Block> {
  block: Block;
  language: Language;
}

function Recitation({ block, language }: BlockProps<RecitationBlock>): ReactNode {
  const getSourceLabel = useSourceLabel();
  return (
    <View style={styles.recitation}>
      <Text selectable language="ar" scale={1.15}>
        {block.arabicText}
      </Text>
      <Text selectable language="en" color="textMuted">
        {block.transliteration}
      </Text>
      <Text selectable language={language}>
        {block.translation}
      </Text>
      <Text variant="caption" color="primary">
        {getSourceLabel(block.ref)}
      </Text>
    </View>
  );
}

function BlockView({ block, language }: BlockProps<AnswerBlock>): ReactNode {
  if (block.type === 'recitation') return <Recitation block={block} language={language} />;
  const text = (
    <Text selectable scale={1.06} language={language}>
      {block.text}
    </Text>
  );
  if (block.type === 'paragraph') return text;
  return (
    <Row align="flex-start">
      <View style={styles.stepNumber}>
        <Text
          variant="caption"
          weight="bold"
          color="primary"
          language={language === 'bn' ? 'bn' : 'en'}
        >
          {block.number}
        </Text>
      </View>
      <Column fills>{text}</Column>
    </Row>
  );
}

export function AnswerBlocks({ answer }: { answer: Answer }): ReactNode {
  const blocks = answer.blocks ?? [{ type: 'paragraph', text: answer.summary }];
  return blocks.map((block, index) => (
    <BlockView key={index} block={block} language={answer.language} />
  ));
}

const STEP_NUMBER_SIZE = 26;

const styles = StyleSheet.create((theme) => ({
  recitation: {
    gap: theme.spacing.sm,
    padding: theme.spacing.md,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.surfaceMuted,
  },
  stepNumber: {
    minWidth: STEP_NUMBER_SIZE,
    minHeight: STEP_NUMBER_SIZE,
    paddingHorizontal: theme.spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.primarySoft,
  },
}));

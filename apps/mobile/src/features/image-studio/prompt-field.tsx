import type { ImageRequest } from '@companion/contracts/images';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Column, Icon, Text, TextField, TOUCH_TARGET_SIZE, Touchable } from '../../ui';

interface PromptFieldProps {
  draft: ImageRequest;
  onChange: (prompt: string) => void;
}

export function PromptField({ draft, onChange }: PromptFieldProps): ReactNode {
  const { t } = useTranslation('image-studio');
  const isCalligraphy = draft.style === 'calligraphy';
  const example = t(`examples.${draft.style}`);

  return (
    <Column gap="xs">
      <TextField
        label={t(isCalligraphy ? 'prompt.calligraphyLabel' : 'prompt.label')}
        value={draft.prompt}
        onChangeText={onChange}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        style={{ minHeight: 84 }}
      />
      <Text variant="caption" color="textMuted">
        {t(isCalligraphy ? 'prompt.calligraphyHint' : 'prompt.hint')}
      </Text>
      {draft.prompt === '' && (
        <Touchable onPress={() => onChange(example)} style={styles.example}>
          <Icon icon={Lightbulb} size={18} color="primary" />
          <Text variant="caption" weight="medium" color="primary">
            {example}
          </Text>
        </Touchable>
      )}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    gap: theme.spacing.sm,
    marginTop: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.primarySoft,
  },
}));

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text, TextField } from '../../../ui';

interface TextEntrySheetProps {
  title: string;
  placeholder: string;
  hint?: string;
  initialText: string;
  maxLength: number;
  isMultiline?: boolean;
  /** Receives undefined when the field is empty. */
  saveText: (text: string | undefined) => Promise<void>;
  onClose: () => void;
}

/** Closing the sheet saves too, so that a stray tap loses no text. */
export function TextEntrySheet({
  title,
  placeholder,
  hint,
  initialText,
  maxLength,
  isMultiline,
  saveText,
  onClose,
}: TextEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [hasFailed, setHasFailed] = useState(false);

  function submitText(): void {
    saveText(text.trim() || undefined).then(onClose, () => setHasFailed(true));
  }

  return (
    <Sheet title={title} onClose={hasFailed ? onClose : submitText}>
      {hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
      <TextField
        autoFocus
        isLabelHidden
        label={placeholder}
        placeholder={placeholder}
        value={text}
        maxLength={maxLength}
        multiline={isMultiline}
        errorMessage={hasFailed ? t('actionFailed') : undefined}
        onChangeText={setText}
        onSubmitEditing={isMultiline ? undefined : submitText}
        style={isMultiline && { minHeight: 120, maxHeight: 200 }}
      />
      <Button label={t('save')} onPress={submitText} />
    </Sheet>
  );
}

import { PRAYER_NAMES } from '@companion/prayer/prayer-names';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord, useRecordStore } from '../../../database/records';
import { useLanguage } from '../../../i18n/language-context';
import {
  Button,
  ListGroup,
  Row,
  Section,
  Sheet,
  StepperRow,
  Text,
  TextField,
  useFailureToast,
} from '../../../ui';
import { translateTimeName } from '../prayer-times';
import { parseMakeUpCount } from './parse-make-up-count';
import { makeUpCountKind, MAX_MAKE_UP_COUNT } from './record-kinds';

interface CountSheetProps {
  title: string;
  count: number;
  onSave: (count: number) => void;
  onClose: () => void;
}

function CountSheet({ title, count, onSave, onClose }: CountSheetProps): ReactNode {
  const { t } = useTranslation(['worship/tracker', 'common']);
  const [text, setText] = useState(String(count));
  const [isInvalid, setIsInvalid] = useState(false);

  function submitCount(): void {
    const newCount = parseMakeUpCount(text);
    if (newCount === undefined) setIsInvalid(true);
    else onSave(newCount);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        label={t('makeUp.fieldLabel')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitCount}
        errorMessage={isInvalid ? t('makeUp.invalid', { max: MAX_MAKE_UP_COUNT }) : undefined}
        inputMode="numeric"
        maxLength={10}
        autoFocus
        selectTextOnFocus
      />
      <Button label={t('common:save')} onPress={submitCount} />
    </Sheet>
  );
}

function MakeUpRow({ recordRef, title }: { recordRef: string; title: string }): ReactNode {
  const { t } = useTranslation('worship/tracker');
  const language = useLanguage();
  const store = useRecordStore(makeUpCountKind);
  const showFailure = useFailureToast();
  const count = useRecord(makeUpCountKind, recordRef)?.value ?? 0;
  const [isEditing, setIsEditing] = useState(false);

  function saveCount(newCount: number): void {
    store.saveRecord(recordRef, newCount).then(() => setIsEditing(false), showFailure);
  }

  return (
    <>
      <StepperRow
        value={count}
        min={0}
        max={MAX_MAKE_UP_COUNT}
        decreaseLabel={t('makeUp.decrease', { name: title })}
        increaseLabel={t('makeUp.increase', { name: title })}
        onChange={saveCount}
      >
        <Row justify="space-between" style={{ alignSelf: 'stretch' }}>
          <Text variant="label">{title}</Text>
          <Button
            variant="plain"
            label={count.toLocaleString(language)}
            aria-label={t('makeUp.edit', { name: title, total: count })}
            onPress={() => setIsEditing(true)}
          />
        </Row>
      </StepperRow>
      {isEditing && (
        <CountSheet
          title={title}
          count={count}
          onSave={saveCount}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

export function MakeUpCounts(): ReactNode {
  const { t, i18n } = useTranslation('worship/tracker');
  return (
    <Section title={t('makeUp.title')}>
      <Text variant="caption" color="textMuted">
        {t('makeUp.hint')}
      </Text>
      <ListGroup>
        {PRAYER_NAMES.map((name) => (
          <MakeUpRow key={name} recordRef={name} title={translateTimeName(name, i18n)} />
        ))}
        <MakeUpRow recordRef="fast" title={t('makeUp.fasts')} />
      </ListGroup>
    </Section>
  );
}

import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Row, Text, TextField } from '../../../ui';
import { normalizeBarcode } from './normalize-barcode';

export function BarcodeField({ onBarcode }: { onBarcode: (barcode: string) => void }): ReactNode {
  const { t } = useTranslation('scan/halal');
  const [text, setText] = useState('');
  const [rejectedText, setRejectedText] = useState<string>();

  function submitBarcode(): void {
    const barcode = normalizeBarcode(text);
    if (barcode) onBarcode(barcode);
    else setRejectedText(text);
  }

  return (
    <Column gap="xs">
      <Text variant="label">{t('barcode.manual')}</Text>
      <Row gap="sm" align="flex-start">
        <Column fills>
          <TextField
            isLabelHidden
            label={t('barcode.number')}
            placeholder={t('barcode.number')}
            value={text}
            errorMessage={text === rejectedText ? t('barcode.invalid') : undefined}
            keyboardType="number-pad"
            returnKeyType="search"
            selectTextOnFocus
            onChangeText={setText}
            onSubmitEditing={submitBarcode}
          />
        </Column>
        <IconButton
          variant="primary"
          icon={Search}
          label={t('barcode.find')}
          onPress={submitBarcode}
        />
      </Row>
    </Column>
  );
}

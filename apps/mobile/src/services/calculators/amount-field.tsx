import {
  formatEditableAmount,
  parseAmount,
  type ParsedAmount,
} from '@companion/calculators/parse-amount';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-context';
import { Column, Text, TextField } from '../../ui';
import { getDecimalCount } from './format-money';

/** A decimal such as "1234.5", or null while the typed text cannot be read. */
export type AmountDraft = string | null;

interface AmountFieldProps {
  label: string;
  hint?: string;
  /** Omitted for a weight or another plain number. */
  currency?: string;
  initialAmount: AmountDraft;
  /** A problem with an amount that was read. */
  errorMessage?: string;
  onChange: (amount: AmountDraft) => void;
}

export function AmountField({
  label,
  hint,
  currency,
  initialAmount,
  errorMessage,
  onChange,
}: AmountFieldProps): ReactNode {
  const { t } = useTranslation('calculators');
  const decimalSeparator = useLanguage() === 'fr' ? ',' : '.';
  const [text, setText] = useState(() =>
    formatEditableAmount(initialAmount ?? '0', decimalSeparator),
  );
  const [parsedAmount, setParsedAmount] = useState<ParsedAmount>();
  const [isFocused, setIsFocused] = useState(false);

  function changeText(typedText: string): void {
    const hasThreeDecimals = currency === undefined || getDecimalCount(currency) === 3;
    const amount = parseAmount(typedText, { decimalSeparator, hasThreeDecimals });
    setText(typedText);
    setParsedAmount(amount);
    onChange(amount.status === 'valid' ? amount.decimal : null);
  }

  function getErrorMessage(): string | undefined {
    if (!parsedAmount || parsedAmount.status === 'valid') return errorMessage;
    if (parsedAmount.status !== 'ambiguous') return t(`amountErrors.${parsedAmount.status}`);
    const { asInteger, asDecimal } = parsedAmount;
    return t('amountErrors.ambiguous', { asInteger, asDecimal });
  }

  return (
    <Column gap="xs">
      <TextField
        label={label}
        value={text}
        placeholder={currency}
        inputMode="decimal"
        // A half-typed amount such as "1,23,4" is not yet a mistake.
        errorMessage={isFocused ? undefined : getErrorMessage()}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

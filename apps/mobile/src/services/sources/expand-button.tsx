import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, spacing } from '../../ui';

interface ExpandButtonProps {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function ExpandButton({ isExpanded, onChange }: ExpandButtonProps): ReactNode {
  const { t } = useTranslation('sources');
  return (
    <Button
      variant="plain"
      icon={isExpanded ? ChevronUp : ChevronDown}
      label={t(isExpanded ? 'showLess' : 'showMore')}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={{ marginVertical: -spacing.sm }}
    />
  );
}

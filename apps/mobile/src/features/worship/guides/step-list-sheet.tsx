import type { LocalizedStep } from '@companion/knowledge-base/guides/localized-guide';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList, Sheet } from '../../../ui';

interface StepListSheetProps {
  steps: LocalizedStep[];
  guideIndex: number;
  onSelect: (guideIndex: number) => void;
  onClose: () => void;
}

export function StepListSheet({
  steps,
  guideIndex,
  onSelect,
  onClose,
}: StepListSheetProps): ReactNode {
  const { t } = useTranslation('worship/guides');
  const options = steps.map(({ guideIndex: value, title, rakahNumber }) => ({
    value,
    label: title,
    description: rakahNumber === undefined ? undefined : t('rakah', { rakahNumber }),
  }));
  return (
    <Sheet title={t('steps')} onClose={onClose}>
      <OptionList
        options={options}
        selectedValue={guideIndex}
        onSelect={(selectedIndex) => {
          onSelect(selectedIndex);
          onClose();
        }}
      />
    </Sheet>
  );
}

import type { LocalizedSupplication } from '@companion/knowledge-base/supplications/localized-supplication';
import type { ReactNode } from 'react';
import { ManualCitation } from '../../../services/sources';
import { Column, Text } from '../../../ui';

export function SupplicationText({
  supplication,
}: {
  supplication: LocalizedSupplication;
}): ReactNode {
  const { arabicText, transliteration, translation, translator, citation } = supplication;
  return (
    <Column gap="sm">
      <Text language="ar" scale={1.12}>
        {arabicText}
      </Text>
      <Text language="en" variant="label" color="primary">
        {transliteration}
      </Text>
      <Text>{translation}</Text>
      {translator !== undefined && (
        <Text variant="micro" weight="regular" color="textMuted" language="en">
          {translator}
        </Text>
      )}
      {citation && <ManualCitation citation={citation} />}
    </Column>
  );
}

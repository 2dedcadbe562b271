import {
  getMaxCount,
  HEIR_GROUPS,
  HEIRS,
  type Heir,
  type HeirCounts,
} from '@companion/calculators/inheritance/heirs';
import { isHeirRelevant } from '@companion/calculators/inheritance/relevant-heirs';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ListGroup, Row, Section, StepperRow, SwitchRow, Text } from '../../../ui';

interface HeirRowProps {
  heir: Heir;
  count: number;
  onChange: (count: number) => void;
}

function HeirRow({ heir, count, onChange }: HeirRowProps): ReactNode {
  const { t } = useTranslation('worship/inheritance');
  const name = t(`heirs.${heir}`);
  if (getMaxCount(heir) === 1) {
    return (
      <SwitchRow title={name} isOn={count === 1} onChange={(isOn) => onChange(Number(isOn))} />
    );
  }
  return (
    <StepperRow
      value={count}
      min={0}
      max={getMaxCount(heir)}
      decreaseLabel={t('form.remove', { name })}
      increaseLabel={t('form.add', { name })}
      onChange={onChange}
    >
      <Row accessible gap="sm" style={{ alignSelf: 'stretch' }}>
        <Column fills>
          <Text variant="label">{name}</Text>
        </Column>
        <Text variant="heading" color={count > 0 ? 'primary' : 'textMuted'}>
          {count}
        </Text>
      </Row>
    </StepperRow>
  );
}

interface HeirSectionsProps {
  counts: HeirCounts;
  onChange: (counts: HeirCounts) => void;
}

export function HeirSections({ counts, onChange }: HeirSectionsProps): ReactNode {
  const { t } = useTranslation('worship/inheritance');
  const relevantHeirs = useMemo(
    () => HEIRS.filter((heir) => isHeirRelevant(heir, counts)),
    [counts],
  );

  return HEIR_GROUPS.map((group) => {
    const heirs = group.heirs.filter((heir) => relevantHeirs.includes(heir));
    if (heirs.length === 0) return null;
    return (
      <Section key={group.name} title={t(`groups.${group.name}`)}>
        <ListGroup>
          {heirs.map((heir) => (
            <HeirRow
              key={heir}
              heir={heir}
              count={counts[heir] ?? 0}
              onChange={(count) => onChange({ ...counts, [heir]: count })}
            />
          ))}
        </ListGroup>
      </Section>
    );
  });
}

import type { LocalizedStep } from '@companion/knowledge-base/guides/localized-guide';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManualCitation } from '../../../services/sources';
import { Column, ListGroup, Section, spacing, Text } from '../../../ui';

export function StepPositions({ step }: { step: LocalizedStep }): ReactNode {
  const { t } = useTranslation(['worship/guides', 'common']);
  const schools = [...new Set(step.positions.map(({ school }) => school))];
  if (schools.length === 0) return null;
  return (
    <Section title={t(step.schools.length === 1 ? 'positions.own' : 'positions.all')}>
      <ListGroup>
        {schools.map((school) => (
          <Column key={school} gap="sm" style={{ padding: spacing.lg }}>
            <Text role="heading" variant="label" weight="bold">
              {t(`common:schools.${school}`)}
            </Text>
            {step.positions
              .filter((position) => position.school === school)
              .map(({ text, language, source }) => (
                <Fragment key={text}>
                  <Text language={language}>{text}</Text>
                  {source && <ManualCitation citation={source} />}
                </Fragment>
              ))}
          </Column>
        ))}
      </ListGroup>
    </Section>
  );
}

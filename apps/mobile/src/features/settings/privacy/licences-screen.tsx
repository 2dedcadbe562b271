import { LANGUAGES } from '@companion/contracts/language';
import { getTranslatorCredit } from '@companion/scripture/quran-editions';
import { useRouter } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { useDependencies } from '../../../ports/dependencies';
import {
  Card,
  Column,
  Icon,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  Section,
  Text,
  useFailureToast,
} from '../../../ui';
import { listDataSources } from './data-sources';

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation('settings/privacy');
  const router = useRouter();
  const { system } = useDependencies();
  const showFailure = useFailureToast();

  return (
    <Screen title={t('licences.title')}>
      <Notice tone="primary" message={t('licences.ownContent')} />
      <Section title={t('licences.sources')}>
        <ListGroup>
          {listDataSources().map(({ use, name, licence, url }) => (
            <ListRow
              key={use}
              role="link"
              title={t(`licences.uses.${use}`)}
              subtitle={licence ? `${name}, ${licence}` : name}
              trailing={<Icon icon={ExternalLink} size={18} color="textMuted" isDirectional />}
              onPress={() => void system.openUrl(url).catch(showFailure)}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('licences.translations')}>
        <Card>
          {LANGUAGES.map((language) => (
            <Column key={language} gap="none" align="flex-start">
              <Text variant="label" language={language}>
                {LANGUAGE_NAMES[language]}
              </Text>
              <Text variant="caption" color="textMuted" language="en">
                {getTranslatorCredit(language)}
              </Text>
            </Column>
          ))}
        </Card>
      </Section>
      <ListGroup>
        <ListRow
          title={t('licences.software')}
          onPress={() => router.navigate('/licences/software')}
        />
      </ListGroup>
    </Screen>
  );
}

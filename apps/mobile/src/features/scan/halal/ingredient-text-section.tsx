import { useRouter } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import {
  Badge,
  Button,
  Card,
  Icon,
  Notice,
  Row,
  Section,
  Text,
  TOUCH_TARGET_SIZE,
  Touchable,
  useFailureToast,
} from '../../../ui';
import { LabelText } from './label-text';
import type { SavedResult } from './saved-result-gate';

const PRODUCT_PAGE_URL = 'https://world.openfoodfacts.org/product';

/** The text on which the verdict rests, and where it came from. */
export function IngredientTextSection({ scan, result: { label } }: SavedResult): ReactNode {
  const { t } = useTranslation('scan/halal');
  const router = useRouter();
  const { system } = useDependencies();
  const showFailure = useFailureToast();
  const isOnline = label.source === 'online';

  return (
    <Section title={t(`text.titles.${label.source}`)}>
      <Card>
        {isOnline && <Notice tone="primary" icon={PackageSearch} message={t('text.compare')} />}
        <LabelText selectable text={label.text || t('text.none')} />
        {label.isCorrected && (
          <Row>
            <Badge icon={Pencil} label={t('text.corrected')} />
          </Row>
        )}
        {isOnline && (
          <Touchable
            role="link"
            onPress={() =>
              void system.openUrl(`${PRODUCT_PAGE_URL}/${scan.barcode}`).catch(showFailure)
            }
          >
            <Row gap="sm" style={{ minHeight: TOUCH_TARGET_SIZE }}>
              <Icon icon={ExternalLink} size={16} color="primary" />
              <Text variant="caption" color="primary">
                {t('text.attribution')}
              </Text>
            </Row>
          </Touchable>
        )}
        <Button
          variant="secondary"
          icon={Pencil}
          label={t('text.correct')}
          onPress={() => router.push(`/halal/correct/${scan.id}`)}
        />
      </Card>
    </Section>
  );
}

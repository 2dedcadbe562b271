import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { formatDate } from '../../../i18n/format-date';
import { useLanguage } from '../../../i18n/language-context';
import { detectScriptLanguage } from '../../../i18n/languages';
import { useDependencies } from '../../../ports/dependencies';
import { useSourceLabel } from '../../../services/sources';
import { Badge, Card, Column, Icon, Row, spacing, Text, Touchable } from '../../../ui';
import { isIncompleteScan, type Scan } from './collections';
import { ScanMenu } from './scan-menu';
import { VERDICT_APPEARANCES } from './verdict-appearances';

export function ScanRow({ scan }: { scan: Scan }): ReactNode {
  const { t } = useTranslation('scan/history');
  const router = useRouter();
  const language = useLanguage();
  const getSourceLabel = useSourceLabel();
  const { id, kind, title = scan.sourceText, targetLang, sourceRef, verdict, createdAt } = scan;

  return (
    <Card isPadded={false} style={{ marginBottom: spacing.md }}>
      <Row gap="none">
        <Touchable style={styles.summary} onPress={() => router.navigate(`/${kind}/result/${id}`)}>
          <Thumbnail imagePath={scan.imagePath} />
          <Column gap="xs" fills>
            <Text
              variant="label"
              language={targetLang ?? detectScriptLanguage(title, language)}
              numberOfLines={2}
            >
              {title}
            </Text>
            <Row gap="sm" wraps>
              {verdict && (
                <Badge label={t(`verdicts.${verdict}`)} {...VERDICT_APPEARANCES[verdict]} />
              )}
              {sourceRef !== undefined && (
                <Badge label={getSourceLabel(sourceRef)} tone="primary" icon={BookOpen} />
              )}
              <Text variant="caption" color="textMuted">
                {formatDate(createdAt, language)}
              </Text>
            </Row>
            {isIncompleteScan(scan) && (
              <Text variant="caption" color="warning">
                {t('history.incomplete')}
              </Text>
            )}
          </Column>
        </Touchable>
        <ScanMenu key={id} scan={scan} />
      </Row>
    </Card>
  );
}

function Thumbnail({ imagePath }: Pick<Scan, 'imagePath'>): ReactNode {
  const { fileStore } = useDependencies();
  return (
    <View aria-hidden style={styles.thumbnail}>
      {imagePath === undefined ? (
        <Icon icon={ShoppingBasket} color="textMuted" />
      ) : (
        <Image
          source={{ uri: fileStore.getUri(imagePath) }}
          resizeMethod="resize"
          style={{ width: '100%', height: '100%' }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
  },
  thumbnail: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.surfaceMuted,
  },
}));

import { parseQuranRef } from '@companion/scripture/source-ref';
import BookOpen from 'lucide-react-native/icons/book-open';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row, Sheet, TOUCH_TARGET_SIZE, Touchable } from '../../ui';
import { openVerse } from './open-verse';
import { SourceCard } from './source-card';
import { useSourceLabel } from './use-source-label';

interface SourceLinksProps {
  sourceRefs: readonly string[];
  /** Called when a source is about to cover the screen. */
  onOpen?: () => void;
}

/** Compact references. A verse opens in the reader, and a hadith opens its bundled summary. */
export function SourceLinks({ sourceRefs, onOpen }: SourceLinksProps): ReactNode {
  const { t } = useTranslation('sources');
  const getSourceLabel = useSourceLabel();
  const [openHadith, setOpenHadith] = useState<string>();
  return (
    <Row gap="sm" wraps style={{ rowGap: 0 }}>
      {sourceRefs.map((sourceRef) => {
        const range = parseQuranRef(sourceRef);
        const label = getSourceLabel(sourceRef);
        return (
          <Touchable
            key={sourceRef}
            role="link"
            aria-label={label}
            onPress={() => {
              onOpen?.();
              if (range) openVerse(range);
              else setOpenHadith(sourceRef);
            }}
            style={{ minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' }}
          >
            <Badge
              label={label}
              tone={range ? 'primary' : 'accent'}
              icon={range ? BookOpen : ScrollText}
            />
          </Touchable>
        );
      })}
      {openHadith !== undefined && (
        <Sheet title={t('hadith')} onClose={() => setOpenHadith(undefined)}>
          <SourceCard sourceRef={openHadith} />
        </Sheet>
      )}
    </Row>
  );
}

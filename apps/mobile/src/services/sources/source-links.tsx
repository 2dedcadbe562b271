import type { HadithEvidence } from '@companion/contracts/evidence';
import { parseQuranRef } from '@companion/scripture/source-ref';
import BookOpen from 'lucide-react-native/icons/book-open';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row, Sheet, TOUCH_TARGET_SIZE, Touchable } from '../../ui';
import { HadithEvidenceCard } from './hadith-evidence-card';
import { openVerse } from './open-verse';
import { SourceCard } from './source-card';
import { useSourceLabel } from './use-source-label';

interface SourceLinksProps {
  sourceRefs: readonly string[];
  /** Called when a source is about to cover the screen. */
  onOpen?: () => void;
  /** Opens these hadith instead of the summaries. A hadith that it lacks is only named. */
  hadithEvidence?: HadithEvidence[];
}

/** Compact references. A verse opens in the reader, and a hadith opens its bundled summary. */
export function SourceLinks({ sourceRefs, onOpen, hadithEvidence }: SourceLinksProps): ReactNode {
  const { t } = useTranslation('sources');
  const getSourceLabel = useSourceLabel();
  const [openHadith, setOpenHadith] = useState<string>();
  const openEvidence = hadithEvidence?.find(({ ref }) => ref === openHadith);
  return (
    <Row gap="sm" wraps style={{ rowGap: 0 }}>
      {sourceRefs.map((sourceRef) => {
        const range = parseQuranRef(sourceRef);
        const evidence = hadithEvidence?.find(({ ref }) => ref === sourceRef);
        const name = getSourceLabel(sourceRef);
        const label = evidence?.isDisputed ? `${name} · ${t('disputed')}` : name;
        return (
          <Touchable
            key={sourceRef}
            role="link"
            aria-label={label}
            disabled={hadithEvidence !== undefined && !range && !evidence}
            onPress={() => {
              onOpen?.();
              if (range) openVerse(range);
              else setOpenHadith(sourceRef);
            }}
            style={{ minHeight: TOUCH_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' }}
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
          {openEvidence ? (
            <HadithEvidenceCard evidence={openEvidence} />
          ) : (
            <SourceCard sourceRef={openHadith} />
          )}
        </Sheet>
      )}
    </Row>
  );
}

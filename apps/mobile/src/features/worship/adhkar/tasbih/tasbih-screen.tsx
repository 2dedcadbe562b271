import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../../database/records';
import { useDependencies } from '../../../../ports/dependencies';
import { Button, Chip, ConfirmSheet, LoadingState, Row, Screen } from '../../../../ui';
import { tasbihKind, type Tasbih } from '../record-kinds';
import { useSavedState } from '../use-saved-state';
import { TasbihPad } from './tasbih-pad';

const TASBIH_REF = 'current';
const INITIAL_TASBIH: Tasbih = { count: 0, roundLength: 33 };
const ROUND_LENGTHS = [33, 100, null];

function TasbihCounter({ initialTasbih }: { initialTasbih: Tasbih }): ReactNode {
  const { t } = useTranslation('worship/adhkar');
  const { haptics } = useDependencies();
  const [tasbih, saveTasbih] = useSavedState(tasbihKind, TASBIH_REF, initialTasbih);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const { count, roundLength } = tasbih;

  function incrementCount(): void {
    const endsRound = roundLength !== null && (count + 1) % roundLength === 0;
    haptics.playEffect(endsRound ? 'success' : 'selection');
    saveTasbih({ roundLength, count: count + 1 });
  }

  return (
    <>
      <Row role="radiogroup" aria-label={t('tasbih.roundLength')} gap="sm" justify="center" wraps>
        {ROUND_LENGTHS.map((length) => (
          <Chip
            key={String(length)}
            label={length === null ? t('tasbih.noRounds') : String(length)}
            isSelected={length === roundLength}
            onPress={() => saveTasbih({ count, roundLength: length })}
          />
        ))}
      </Row>
      <TasbihPad tasbih={tasbih} onPress={incrementCount} />
      <Row justify="space-between" wraps>
        <Button
          variant="plain"
          icon={Undo2}
          label={t('tasbih.undo')}
          isDisabled={count === 0}
          onPress={() => saveTasbih({ roundLength, count: count - 1 })}
        />
        <Button
          variant="plain"
          icon={RotateCcw}
          label={t('tasbih.reset')}
          isDisabled={count === 0}
          onPress={() => setIsConfirmingReset(true)}
        />
      </Row>
      {isConfirmingReset && (
        <ConfirmSheet
          title={t('tasbih.resetTitle')}
          message={t('tasbih.resetMessage', { total: count })}
          confirmLabel={t('tasbih.resetConfirm')}
          onConfirm={() => saveTasbih({ roundLength, count: 0 })}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </>
  );
}

export function TasbihScreen(): ReactNode {
  const { t } = useTranslation('worship/adhkar');
  const record = useRecord(tasbihKind, TASBIH_REF);
  return (
    <Screen title={t('tasbih.title')} layout="fixed">
      {record === undefined ? (
        <LoadingState />
      ) : (
        <TasbihCounter initialTasbih={record?.value ?? INITIAL_TASBIH} />
      )}
    </Screen>
  );
}

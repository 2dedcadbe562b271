import { Redirect, useLocalSearchParams } from 'expo-router';
import Barcode from 'lucide-react-native/icons/barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettingValue } from '../../../services/preferences';
import { Badge, DiscardGuard, Row, Screen } from '../../../ui';
import { autoLookupSetting } from './auto-lookup-setting';
import { CheckIngredientsButton, IngredientsField } from './ingredients-form';
import { LabelIntroduction } from './label-introduction';
import { LabelPhotoView } from './label-photo-view';
import { ModePicker } from './mode-picker';
import { normalizeBarcode } from './normalize-barcode';
import { OnlineLookup } from './online-lookup';
import { useIngredientInput } from './use-ingredient-input';

/** Asks for the ingredients of a barcode that is not in the history, or that is being rescanned. */
export function ProductScreen(): ReactNode {
  const { t } = useTranslation('scan/halal');
  const parameters = useLocalSearchParams<{ barcode: string; rescan?: string }>();
  const barcode = normalizeBarcode(parameters.barcode);
  const { mode, selectMode, photoRequest, form } = useIngredientInput('label', barcode);
  const isAutoLookupOn = useSettingValue(autoLookupSetting);
  if (!barcode) return <Redirect href="/halal" />;

  const purpose = parameters.rescan ? 'rescan' : 'unknown';
  const introduction = (
    <LabelIntroduction title={t(`${purpose}.title`)} message={t(`${purpose}.message`)}>
      <Row>
        <Badge icon={Barcode} label={barcode} />
      </Row>
    </LabelIntroduction>
  );
  return (
    <Screen
      layout="form"
      title={t('title')}
      footer={mode === 'typed' && <CheckIngredientsButton form={form} />}
    >
      <ModePicker modes={['label', 'typed']} selectedMode={mode} onSelect={selectMode} />
      {mode === 'typed' ? (
        <IngredientsField form={form} />
      ) : (
        <LabelPhotoView request={photoRequest} introduction={introduction}>
          <OnlineLookup barcode={barcode} startsOnMount={isAutoLookupOn && purpose === 'unknown'} />
        </LabelPhotoView>
      )}
      <DiscardGuard hasDraft={form.hasUnsavedText} />
    </Screen>
  );
}

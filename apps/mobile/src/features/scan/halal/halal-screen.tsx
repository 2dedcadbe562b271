import { useRouter } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../../services/preferences';
import { DiscardGuard, IconButton, ListGroup, Screen, SwitchRow } from '../../../ui';
import { autoLookupSetting } from './auto-lookup-setting';
import { BarcodeField } from './barcode-field';
import { BarcodeViewfinder } from './barcode-viewfinder';
import { CheckIngredientsButton, IngredientsField } from './ingredients-form';
import { LabelIntroduction } from './label-introduction';
import { LabelPhotoView } from './label-photo-view';
import { ModePicker } from './mode-picker';
import { useIngredientInput } from './use-ingredient-input';
import { useOpenBarcode } from './use-open-barcode';

export function HalalScreen(): ReactNode {
  const { t } = useTranslation('scan/halal');
  const router = useRouter();
  const openBarcode = useOpenBarcode();
  const [isAutoLookupOn, setIsAutoLookupOn] = useSetting(autoLookupSetting);
  const { mode, selectMode, photoRequest, form } = useIngredientInput('barcode');
  const footers = {
    barcode: <BarcodeField onBarcode={openBarcode} />,
    label: undefined,
    typed: <CheckIngredientsButton form={form} />,
  };

  return (
    <Screen
      layout="form"
      title={t('title')}
      headerAction={
        <IconButton
          icon={History}
          label={t('history')}
          onPress={() => router.push('/scan-history')}
        />
      }
      footer={footers[mode]}
    >
      <ModePicker modes={['barcode', 'label', 'typed']} selectedMode={mode} onSelect={selectMode} />
      {mode === 'barcode' && (
        <>
          <BarcodeViewfinder onBarcode={openBarcode} />
          <ListGroup>
            <SwitchRow
              title={t('lookup.always')}
              subtitle={t('lookup.privacy')}
              isOn={isAutoLookupOn}
              onChange={setIsAutoLookupOn}
            />
          </ListGroup>
        </>
      )}
      {mode === 'label' && (
        <LabelPhotoView
          request={photoRequest}
          introduction={<LabelIntroduction title={t('photo.title')} message={t('photo.message')} />}
        />
      )}
      {mode === 'typed' && <IngredientsField form={form} />}
      <DiscardGuard hasDraft={form.hasUnsavedText} />
    </Screen>
  );
}

import Camera from 'lucide-react-native/icons/camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Row } from '../../../ui';

const MODE_ICONS = { barcode: ScanBarcode, label: Camera, typed: Keyboard };
export type InputMode = keyof typeof MODE_ICONS;

interface ModePickerProps {
  modes: InputMode[];
  selectedMode: InputMode;
  onSelect: (mode: InputMode) => void;
}

export function ModePicker({ modes, selectedMode, onSelect }: ModePickerProps): ReactNode {
  const { t } = useTranslation('scan/halal');
  return (
    <Row role="radiogroup" gap="sm" wraps>
      {modes.map((mode) => (
        <Chip
          key={mode}
          label={t(`modes.${mode}`)}
          icon={MODE_ICONS[mode]}
          isSelected={mode === selectedMode}
          onPress={() => onSelect(mode)}
        />
      ))}
    </Row>
  );
}

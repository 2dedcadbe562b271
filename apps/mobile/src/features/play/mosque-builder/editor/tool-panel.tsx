import { memo, type ReactNode } from 'react';
import { ColorPicker } from './color-picker';
import { ModePicker } from './mode-picker';
import type { PickerProps } from './picker-props';
import { VariantPicker } from './variant-picker';

export const ToolPanel = memo(function ToolPanel(pickerProps: PickerProps): ReactNode {
  return (
    <>
      <ModePicker {...pickerProps} />
      <VariantPicker {...pickerProps} />
      <ColorPicker {...pickerProps} />
    </>
  );
});

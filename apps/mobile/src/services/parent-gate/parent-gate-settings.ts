import { z } from 'zod';
import { defineSetting, useSettingValue } from '../preferences';

export const parentGateSetting = defineSetting('device.parentGate', z.boolean(), false);

export const childModeSetting = defineSetting('device.childMode', z.boolean(), false);

export function useIsChildMode(): boolean {
  return useSettingValue(childModeSetting);
}

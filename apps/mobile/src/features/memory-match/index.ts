export { CardFan } from './card-artwork';
export { CardSetPickerScreen } from './card-set-picker-screen';
export { MemoryRoundScreen } from './memory-round-screen';

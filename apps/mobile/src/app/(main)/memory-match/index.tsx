export { CardSetPickerScreen as default } from '../../../features/play/memory-match/card-set-picker-screen';

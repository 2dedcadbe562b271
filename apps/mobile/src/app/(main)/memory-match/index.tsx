export { CardSetPickerScreen as default } from '../../../features/memory-match';

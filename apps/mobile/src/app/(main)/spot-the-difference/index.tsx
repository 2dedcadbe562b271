export { ScenePickerScreen as default } from '../../../features/spot-the-difference';

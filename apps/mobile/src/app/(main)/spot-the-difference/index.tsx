export { ScenePickerScreen as default } from '../../../features/play/spot-the-difference/scene-picker-screen';

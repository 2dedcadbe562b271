export { ScenePickerScreen } from './scene-picker-screen';
export { SpotRoundScreen } from './spot-round-screen';

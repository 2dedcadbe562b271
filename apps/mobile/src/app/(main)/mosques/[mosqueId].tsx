export { EditorScreen as default } from '../../../features/play/mosque-builder/editor/editor-screen';

export { EditorScreen as default } from '../../../features/mosque-builder/editor/editor-screen';

export { CorrectionScreen as default } from '../../../../features/halal/correction-screen';

export { CorrectionScreen as default } from '../../../../features/scan/halal/correction-screen';

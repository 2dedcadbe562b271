export { AffirmationsScreen as default } from '../../../features/affirmations';

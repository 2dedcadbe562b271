export { AffirmationsScreen as default } from '../../../features/worship/affirmations/affirmations-screen';

export { PlanScreen as default } from '../../../features/worship/quran/plan/plan-screen';

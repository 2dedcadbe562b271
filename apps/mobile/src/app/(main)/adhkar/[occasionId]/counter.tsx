export { CounterScreen as default } from '../../../../features/worship/adhkar/counter/counter-screen';

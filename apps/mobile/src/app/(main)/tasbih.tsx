export { TasbihScreen as default } from '../../features/worship/adhkar/tasbih/tasbih-screen';

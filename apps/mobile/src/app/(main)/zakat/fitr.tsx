export { FoodDuesScreen as default } from '../../../features/worship/zakat/food-dues-screen';

export { GRID_TEXT_PROPS, MonthGrid } from './month-grid';

export { CalculatorLinks, CalculatorsSection } from './calculator-links';

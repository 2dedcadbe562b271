export { inheritanceCalculationKind } from './record-kinds';
export { SavedInheritanceRow } from './saved-inheritance-row';

export { zakatCalculationKind, type ZakatCalculation } from './record-kinds';
export { zakatReminderSource } from './zakat-reminder-source';

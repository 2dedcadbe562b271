import { SCHOOLS, type School } from '@companion/contracts/school';

export function mapSchools<Value>(getValue: (school: School) => Value): Record<School, Value> {
  const entries = SCHOOLS.map((school) => [school, getValue(school)]);
  return Object.fromEntries(entries) as Record<School, Value>;
}

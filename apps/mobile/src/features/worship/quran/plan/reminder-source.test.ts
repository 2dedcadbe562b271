import { openTestDatabase } from '../../../../../test/open-test-database';
import { createRecordStore } from '../../../../database/records';
import { createI18n } from '../../../../i18n/create-i18n';
import { READING_PLAN_REF, readingPlanKind } from '../record-kinds';
import { readingPlanReminderSource } from './reminder-source';

async function listReminders(plan) {
  const database = await openTestDatabase();
  const defaults = { verseId: 1, endDate: '2027-03-02', reminderHour: 21 };
  await createRecordStore(database, readingPlanKind).saveRecord(READING_PLAN_REF, {
    ...defaults,
    ...plan,
  });
  const now = new Date(2027, 1, 1, 12);
  return readingPlanReminderSource.listReminders({
    database,
    i18n: createI18n('en'),
    now,
    dayCount: 2,
  });
}

it('names the day’s pages at the chosen hour', async () => {
  const [reminder] = await listReminders({});

  expect(reminder).toMatchObject({ time: new Date(2027, 1, 1, 21), body: 'Pages 1–21' });
});

it('skips a day whose pages are read', async () => {
  const reminders = await listReminders({
    verseId: 149,
    dayStart: { date: '2027-02-01', verseId: 1 },
  });

  expect(reminders.map(({ id }) => id)).toEqual(['readingPlan.2027-02-02']);
});

it.each([
  ['the reminder is off', { reminderHour: undefined }],
  ['the plan is finished', { verseId: 6237 }],
])('lists nothing when %s', async (_, plan) => {
  expect(await listReminders(plan)).toEqual([]);
});

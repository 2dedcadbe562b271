import { describe, expect, it } from 'vitest';
import { gradeHadith } from './hadith-grading';

function applyGrades(grades) {
  return gradeHadith(
    'tirmidhi',
    grades.map((grade, index) => ({ grader: `Grader ${index + 1}`, grade })),
  );
}

describe('gradeHadith', () => {
  it.each(['bukhari', 'muslim'])('admits a hadith of %s without grades', (collection) => {
    expect(gradeHadith(collection, [])).toMatchObject({ grade: 'sahih', isDisputed: false });
  });

  it.each([
    [['Sahih'], 'sahih'],
    [['Hasan Sahih'], 'sahih'],
    [['Isnaad Hasan'], 'hasan'],
    [['Sahih', 'Hasan'], 'hasan'],
    [['Hasan', 'Hasan', 'Daif', 'Daif'], 'hasan'],
  ])('admits %j as %s', (grades, expectedGrade) => {
    expect(applyGrades(grades)?.grade).toBe(expectedGrade);
  });

  it.each([
    [[]],
    [['-']],
    [['Very Daif']],
    [['Munkar']],
    [['Shadh, Sahih']],
    [['Sahih', 'Daif', 'Daif']],
    [['Sahih', 'Sahih', 'Mawdu']],
  ])('rejects %j', (grades) => {
    expect(applyGrades(grades)).toBeUndefined();
  });

  it.each([
    [['Sahih', 'Daif'], true],
    [['Sahih', 'Hasan'], false],
  ])('for %j sets isDisputed to %s', (grades, isDisputed) => {
    expect(applyGrades(grades)?.isDisputed).toBe(isDisputed);
  });

  it.each([
    [['Sahih'], 'prophet'],
    [['Sahih', 'Sahih Mauquf'], 'companion'],
    [['Sahih Muquf'], 'companion'],
    [['Sahih Maqtu'], 'successor'],
    [['Sahih Maqtu', 'Sahih Mauquf'], 'companionOrSuccessor'],
  ])('for %j sets the speaker to %s', (grades, expectedSpeaker) => {
    expect(applyGrades(grades)?.speaker).toBe(expectedSpeaker);
  });
});

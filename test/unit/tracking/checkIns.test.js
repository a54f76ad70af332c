import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCheckInFormSchema } from '@chalkpost/domain/schemas/tracking';
import { getCheckInWeek, getInitialDraft, pairAnswers } from '@chalkpost/domain/tracking/checkIns';

const LAST_WEEK = '2026-03-02';
const THIS_WEEK = '2026-03-09';
const TEMPLATE = { questions: ['New question?'], dueWeekday: 5 };
const DRAFT = {
  weekStart: LAST_WEEK,
  questions: ['Old question?'],
  answers: ['Half an ans'],
  weightText: '',
  unit: 'kg',
};

function openForm(options) {
  return getInitialDraft({
    storedDraft: null,
    template: TEMPLATE,
    checkIns: [],
    weekStart: THIS_WEEK,
    unit: 'kg',
    ...options,
  });
}

for (const [today, expectedStatus] of [
  ['2026-03-12', 'upcoming'],
  ['2026-03-13', 'due'],
  ['2026-03-15', 'overdue'],
  ['2026-03-16', 'upcoming'],
  ['2026-03-08', 'submitted'],
]) {
  test(`a Friday check-in is ${expectedStatus} on ${today}`, () => {
    assert.equal(
      getCheckInWeek(TEMPLATE, [{ weekStart: LAST_WEEK }], today).status,
      expectedStatus,
    );
  });
}

test('nothing is due without a template', () => {
  assert.equal(getCheckInWeek(null, [], '2026-03-15').status, 'optional');
});

test('an unsent draft carries over to the next week with its own questions', () => {
  assert.deepEqual(openForm({ storedDraft: DRAFT }), { ...DRAFT, weekStart: THIS_WEEK });
});

test("an unfinished edit of last week's check-in does not fill this week's", () => {
  assert.deepEqual(openForm({ storedDraft: DRAFT, checkIns: [{ weekStart: LAST_WEEK }] }).answers, [
    '',
  ]);
});

test('a bodyweight typed in pounds reopens as typed', () => {
  const values = createCheckInFormSchema('lb').parse({ answers: [], weightText: '183.4' });
  const checkIns = [{ ...values, questions: [], weekStart: THIS_WEEK }];
  assert.equal(openForm({ checkIns, unit: 'lb' }).weightText, '183.4');
});

test('a bodyweight out of range is refused', () => {
  const { error } = createCheckInFormSchema('kg').safeParse({ answers: [], weightText: '724' });
  assert.equal(error.issues[0].message, 'Bodyweight must be 20–400 kg');
});

test('answers are paired by question after the questions have changed', () => {
  const previous = { questions: ['Sleep?', 'Pain?'], answers: ['Poor', 'Knee'] };
  const current = { questions: ['Pain?', 'Diet?'], answers: ['None', 'Good'] };
  assert.deepEqual(pairAnswers(current, previous), [
    { question: 'Pain?', answer: 'None', previousAnswer: 'Knee' },
    { question: 'Diet?', answer: 'Good', previousAnswer: null },
    { question: 'Sleep?', answer: null, previousAnswer: 'Poor' },
  ]);
});

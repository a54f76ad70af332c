import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSlotFormSchema, toSlotFormValues } from '@chalkpost/domain/editing/slotForm';
import { convertToKg, formatLoad } from '@chalkpost/domain/units';
import fc from 'fast-check';
import { buildSlot } from './support.js';

const bench = buildSlot('Bench', { loadKg: convertToKg(233, 'lb'), loadUnit: 'lb' });

/** Opens the form of `slot` in `unit`, applies `editValues` to its values and submits it. */
function submitForm(slot, unit, editValues) {
  const values = toSlotFormValues(slot, unit);
  editValues?.(values, values.targets[0]);
  const { data, error } = createSlotFormSchema(slot, unit).safeParse(values);
  const issues = (error?.issues ?? []).map(({ path, message }) => [path.join('.'), message]);
  return { content: data, errors: Object.fromEntries(issues) };
}

test('an untouched load keeps its value and unit, whichever unit shows it', () => {
  const units = fc.constantFrom('kg', 'lb');
  const loads = fc.double({ min: 0, max: 500, noNaN: true });
  const property = fc.property(loads, units, units, (loadKg, loadUnit, shownUnit) => {
    const { content } = submitForm({ ...bench, loadKg, loadUnit }, shownUnit);
    assert.deepEqual([content.loadKg, content.loadUnit], [loadKg, loadUnit]);
  });
  fc.assert(property, { seed: 6, examples: [[500, 'kg', 'lb']] });
});

test('a typed load takes the unit of the form', () => {
  const { content } = submitForm(bench, 'kg', (_, target) => (target.load.text = '102,5'));
  assert.equal(formatLoad(content.loadKg, content.loadUnit), '102.5 kg');
});

test('switching the unit keeps the number', () => {
  const { content } = submitForm(bench, 'lb', (values) => (values.unit = 'kg'));
  assert.equal(formatLoad(content.loadKg, content.loadUnit), '233 kg');
});

test('every value out of range is reported on its own field', () => {
  const slot = buildSlot('', { sets: 21, repsMin: 101, repsMax: 101, loadKg: 501, seconds: 3601 });
  assert.deepEqual(submitForm(slot, 'kg').errors, {
    name: 'Name must be 1–120 characters',
    sets: 'Sets must be 1–20',
    'targets.0.repsMin': 'Reps must be 1–100',
    'targets.0.load.text': 'Load must be 0–500 kg',
    'targets.0.seconds': 'Seconds must be 1–3600',
  });
});

test('the load range is reported in the unit of the form', () => {
  const { errors } = submitForm(bench, 'lb', (_, target) => (target.load.text = '1200'));
  assert.deepEqual(errors, { 'targets.0.load.text': 'Load must be 0–1102 lb' });
});

test('a reversed rep range is refused', () => {
  const { errors } = submitForm(bench, 'lb', (_, target) => (target.repsMax = '3'));
  assert.deepEqual(errors, { 'targets.0.repsMax': 'A rep range goes from low to high' });
});

test('a demo link must be http or https', () => {
  const { errors } = submitForm(bench, 'lb', (values) => (values.demoUrl = 'file:///squat.mp4'));
  assert.deepEqual(Object.keys(errors), ['demoUrl']);
});

test('blank optional fields are stored as null', () => {
  const { content } = submitForm({ name: 'Row', sets: 3 }, 'kg');
  const { repsMin, loadKg, tempo, notes, demoUrl } = content;
  assert.deepEqual([repsMin, loadKg, tempo, notes, demoUrl], [null, null, null, null, null]);
});

test('the number of per-set targets is the number of sets', () => {
  const { content } = submitForm(bench, 'lb', (values, target) => {
    values.isPerSet = true;
    values.targets = [target, { ...target, repsMin: '3' }];
  });
  assert.deepEqual([content.sets, content.setTargets.map(({ repsMin }) => repsMin)], [2, [5, 3]]);
});

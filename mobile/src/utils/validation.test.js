import { setLanguage } from '../i18n';
import {
  createEmailSchema,
  createNewPasswordSchema,
  createOptionalPhoneSchema,
  createRequiredSelectionSchema,
  createRequiredTextSchema,
} from './validation';

beforeEach(() => setLanguage('en'));

it('rejects required text that holds only spaces', () => {
  expect(() => createRequiredTextSchema().validateSync('  ')).toThrow('Fill in this field.');
});

it('writes messages in the language at validation time', async () => {
  const schema = createRequiredTextSchema(3);
  await setLanguage('fr');

  expect(() => schema.validateSync('Hugo')).toThrow('Saisissez 3 caractères au maximum.');
});

it('trims an e-mail address', () => {
  expect(createEmailSchema().validateSync(' claire@example.org ')).toBe('claire@example.org');
});

it.each(['claire', 'claire@example'])('rejects the e-mail address "%s"', (email) => {
  expect(() => createEmailSchema().validateSync(email)).toThrow('Enter an address such as name@example.org.');
});

it('rejects a new password of 9 characters', () => {
  expect(() => createNewPasswordSchema().validateSync('x'.repeat(9))).toThrow('Use at least 10 characters.');
});

it('keeps the spaces around a password', () => {
  expect(createNewPasswordSchema().validateSync(' xxxxxxxx ')).toBe(' xxxxxxxx ');
});

it('casts a blank phone number to null', () => {
  expect(createOptionalPhoneSchema().validateSync(' ')).toBeNull();
});

it('accepts a phone number pasted with direction marks', () => {
  expect(createOptionalPhoneSchema().validateSync('\u202d06 39 98 12 34\u202c')).toBe('06 39 98 12 34');
});

it('rejects a phone number with too few digits', () => {
  expect(() => createOptionalPhoneSchema().validateSync('06 39')).toThrow('Enter a phone number');
});

it.each([null, undefined, ''])('rejects %p as a required selection', (value) => {
  expect(() => createRequiredSelectionSchema().validateSync(value)).toThrow('Make a choice to continue.');
});

it('accepts 0 as a required selection', () => {
  expect(createRequiredSelectionSchema().validateSync(0)).toBe(0);
});

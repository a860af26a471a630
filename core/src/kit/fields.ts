import * as v from 'valibot';
import { holdsAadhaar } from './aadhaar';
import { compact, withoutInvisibleMarks } from './digits';
import { parsePhone } from './phone';
import { parsePlate } from './plate';
import { instant } from './time';

/** Why a field was refused. Schemas give these as their messages, and the app has the words for them. */
export const FIELD_PROBLEMS = [
  'required',
  'invalid',
  'too_long',
  'out_of_range',
  'aadhaar',
  'bad_phone',
  'bad_plate',
  'bad_pin_code',
  'bad_code',
  'digits_only',
] as const;
export type FieldProblem = (typeof FIELD_PROBLEMS)[number];

type TextField = v.GenericSchema<string, string>;

// biome-ignore lint/suspicious/noControlCharactersInRegex: these are what is refused
const UNPRINTABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;

/** Anything a person types in words. Every such field uses this, so none can hold an Aadhaar number. */
export function freeText(maxLength: number): TextField {
  return v.pipe(
    v.string('required'),
    v.maxLength(maxLength, 'too_long'),
    v.transform((text) => withoutInvisibleMarks(text).trim()),
    v.check((text) => text !== '', 'required'),
    v.check((text) => !UNPRINTABLE.test(text), 'invalid'),
    v.check((text) => !holdsAadhaar(text), 'aadhaar'),
  );
}

/** Text that `parse` turns into its one stored form, or refuses. */
export function parsed(parse: (text: string) => string | undefined, problem: string): TextField {
  return v.pipe(
    v.string('required'),
    v.maxLength(40, problem),
    v.check((text) => text.trim() !== '', 'required'),
    v.transform((text) => parse(text) ?? ''),
    v.check((text) => text !== '', problem),
  );
}

export function digits(pattern: RegExp, problem: string): TextField {
  return parsed((text) => pattern.exec(compact(text))?.[0], problem);
}

/** A field that may be left out, null or blank, all of which become null. */
export function blankable(field: TextField): v.OptionalSchema<v.GenericSchema<string | null, string | null>, null> {
  return v.optional(
    v.pipe(
      v.nullable(v.string('invalid')),
      v.transform((text) => (text?.trim() ? text : null)),
      v.nullable(field),
    ),
    null,
  );
}

/** A whole number, which a form or a query string gives as text. */
export function wholeNumber(min: number, max: number): v.GenericSchema<number | string, number> {
  return v.pipe(
    v.union([v.number(), v.string()], 'required'),
    v.check((value) => value !== '', 'required'),
    v.transform((value) => (typeof value === 'number' ? value : Number(/^\d+$/.exec(compact(value))?.[0]))),
    v.number('digits_only'),
    v.integer('digits_only'),
    v.minValue(min, 'out_of_range'),
    v.maxValue(max, 'out_of_range'),
  );
}

export const MAX_NAME_LENGTH = 80;

export const Id = v.pipe(v.string('required'), v.uuid('invalid'), v.toLowerCase());
export const Name = freeText(MAX_NAME_LENGTH);
export const Phone = parsed(parsePhone, 'bad_phone');
export const Plate = parsed(parsePlate, 'bad_plate');
export const SixDigitCode = digits(/^\d{6}$/, 'bad_code');

export const Moment = v.pipe(
  v.string('required'),
  v.isoTimestamp('invalid'),
  v.check((text) => Date.parse(text) > 0 && Date.parse(text) < Date.UTC(3000, 0), 'out_of_range'),
  v.transform((text) => instant(Date.parse(text))),
);

/** A small JPEG in base64, which the outbox can hold like any other write. */
export const Jpeg = v.pipe(v.string('required'), v.maxLength(200_000, 'too_long'));

export const Nothing = v.object({});
export const ById = v.object({ id: Id });

export function listOf<Item extends v.GenericSchema>(
  item: Item,
): v.ObjectSchema<{ items: v.ArraySchema<Item, undefined>; next: v.OptionalSchema<TextField, undefined> }, undefined> {
  return v.object({ items: v.array(item), next: v.optional(v.string() as TextField) });
}

/** The problem with each bad field. It never repeats a value, which may be one that must not be kept. */
export function fieldProblems(issues: readonly v.BaseIssue<unknown>[]): Record<string, string> {
  const problems: Record<string, string> = {};
  for (const issue of issues) {
    const fallback: FieldProblem = issue.input === undefined ? 'required' : 'invalid';
    problems[v.getDotPath(issue) ?? ''] ??= /^[a-z][a-z0-9_]*$/.test(issue.message) ? issue.message : fallback;
  }
  return problems;
}

import * as yup from 'yup';
import { LIMITS } from '../model/limits';
import { exceeds } from '../model/text';

// yup's own type errors print the value, which would repeat a caller's text and be slow for a deeply nested one.
const WRONG_TYPE = '${path} has the wrong type';

/** The last millisecond that a JavaScript date can hold, which leaves room to count upwards. */
const MAX_TIME = 8.64e15;

export const string = yup.string().typeError(WRONG_TYPE).defined();
export const number = yup.number().typeError(WRONG_TYPE).defined();
export const flag = yup.boolean().typeError(WRONG_TYPE).defined();
export const list = yup.array().typeError(WRONG_TYPE).defined();

export const id = string.matches(/^[\w-]{8,64}$/, '${path} is not an id');
export const time = number.integer().min(1).max(MAX_TIME);

/** An aisle or a picture. */
export const key = string.max(64);

function text(limit: number): yup.StringSchema<string> {
  return string.test(
    'text',
    `\${path} must be 1 to ${limit} characters on one line`,
    (value: string | null | undefined) =>
      typeof value !== 'string' || (!exceeds(value, limit) && value.trim() !== '' && !/\p{Cc}/u.test(value)),
  );
}

export const itemName = text(LIMITS.itemName);
export const amount = text(LIMITS.amount).nullable();
export const storeName = text(LIMITS.storeName);
export const memberName = text(LIMITS.memberName).nullable();

export const position = number.min(-MAX_TIME).max(MAX_TIME);

/** Checks the length before the entries, so that an oversized list is refused quickly. */
export function listOf(entry: yup.Schema, limit: number): yup.Lazy<unknown> {
  const bounded = list.max(limit);
  const checked = bounded.of(entry);
  return yup.lazy((value) => (Array.isArray(value) && value.length <= limit ? checked : bounded));
}

export function record(shape: yup.ObjectShape): yup.AnyObjectSchema {
  return yup.object(shape).typeError(WRONG_TYPE).defined();
}

/** For what is stored as it comes, where an unknown key would be passed on to other phones. */
export function exactRecord(shape: yup.ObjectShape): yup.AnyObjectSchema {
  return record(shape).noUnknown('${path} has an unknown key');
}

export function tuple(...entries: [yup.ISchema<unknown>, ...yup.ISchema<unknown>[]]): yup.Schema {
  return yup.tuple(entries).typeError(WRONG_TYPE).defined();
}

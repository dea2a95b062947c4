import {object, ValidationError, type ObjectShape} from 'yup';
import {FORMAT} from './schema';

export interface ReadFailure {
  problem:
    | 'unreadable'
    | 'tooLarge'
    | 'tooMany'
    | 'foreign'
    | 'truncated'
    | 'newer'
    | 'damaged';
  /** The path of the first damaged value. */
  field?: string;
}

export type Reading<T> = {value: T} | ReadFailure;

/** Undefined, which JSON cannot hold, for a text that is not JSON. */
export function parseJson(text = ''): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The one gate for stored data and backups, which share a format number. */
export function readVersioned<T>(
  format: unknown,
  data: unknown,
  fields: ObjectShape,
): Reading<T> {
  if (format !== FORMAT) {
    return typeof format === 'number' && format > FORMAT
      ? {problem: 'newer'}
      : {problem: 'damaged', field: 'format'};
  }
  try {
    object(fields).required().validateSync(data, {strict: true});
    return {value: data as T};
  } catch (error) {
    const field = ValidationError.isError(error) ? error.path : undefined;
    return {problem: 'damaged', field};
  }
}

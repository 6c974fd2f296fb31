// Every record is checked at launch. Joi costs about 15 times the parse, so these are plain functions.

type Guard = (value: unknown) => boolean;

export type FieldGuards<T> = Record<keyof T, Guard>;

export const isBoolean: Guard = value => typeof value === 'boolean';
export const isNumber: Guard = value => typeof value === 'number';
export const isString: Guard = value => typeof value === 'string';
export const isNullableNumber: Guard = value =>
  value === null || typeof value === 'number';
export const isNullableString: Guard = value =>
  value === null || typeof value === 'string';
export const isTimestamp: Guard = value =>
  typeof value === 'string' && !Number.isNaN(Date.parse(value));

export function createEnumGuard(allowedValues: readonly unknown[]): Guard {
  return value => allowedValues.includes(value);
}

export function createArrayGuard(isItem: Guard): Guard {
  return value => Array.isArray(value) && value.every(isItem);
}

export function createObjectGuard<T>(
  fieldGuards: FieldGuards<T>,
): (value: unknown) => value is T {
  return (value): value is T => {
    if (typeof value !== 'object' || value === null) {
      return false;
    }
    for (const fieldName in fieldGuards) {
      if (!fieldGuards[fieldName]((value as T)[fieldName])) {
        return false;
      }
    }
    return true;
  };
}

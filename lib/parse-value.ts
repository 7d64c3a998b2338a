import type { Struct } from "superstruct";

/** Returns `value` without its unknown keys, or `undefined` if it does not match `schema`. */
export function parseValue<Value>(
  schema: Struct<Value, unknown>,
  value: unknown,
): Value | undefined {
  const [, parsedValue] = schema.validate(value, { coerce: true, mask: true });
  return parsedValue;
}

import { TypeOverrides, types } from 'pg';

/** A list of ideas holds dozens of times, and a `Date` for each was its largest single cost. */
function toIsoString(text: string): string {
  if (!text.endsWith('+00')) return new Date(text).toISOString();
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0')}Z`;
}

export const valueTypes = new TypeOverrides();
valueTypes.setTypeParser(types.builtins.TIMESTAMPTZ, toIsoString);
valueTypes.setTypeParser(types.builtins.INT8, Number);
valueTypes.setTypeParser(types.builtins.NUMERIC, Number);

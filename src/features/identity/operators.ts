import addresses from '../../shared/data/operatorAddresses';
import rules from '../../shared/data/operatorRules.json';
import { findRow, type Rows } from '../../shared/data/rows';
import type { Operator } from './types';

/** The registration and the callsign are compact: "GPOLA", "UKP151". */
interface Marks {
  readonly icao24: string;
  readonly registration: string | null;
  readonly callsign: string | null;
  readonly typeCode: string | null;
}

const RULES = rules.map(({ field, operator, pattern }) => ({
  field: field as 'registration' | 'callsign',
  operator: operator as Operator,
  pattern: new RegExp(pattern),
}));

export function operatorOf(
  marks: Marks,
  byAddress: Rows = addresses,
): Operator | null {
  const listed = findRow(byAddress, marks.icao24)?.[1];
  if (listed) return listed as Operator;
  const rule = RULES.find(({ field, pattern }) =>
    pattern.test(`${marks[field] ?? ''} ${marks.typeCode ?? ''}`),
  );
  return rule?.operator ?? null;
}

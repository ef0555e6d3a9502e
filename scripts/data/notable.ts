import { z } from 'zod';
import { OPERATORS } from '../../src/features/identity/types';
import { readTable } from './sources';

/** In order of trust: a callsign tells today's job, a registration may be sold. */
const FIELDS = ['callsign', 'registration'] as const;

const ruleRow = z.object({
  /** Matches the whole field, in capitals and without hyphens. */
  pattern: z.string().min(1),
  field: z.enum(FIELDS),
  /** Needed wherever private owners hold marks in the same series. */
  types: z.string(),
  operator: z.enum(OPERATORS),
});

type Rule = z.infer<typeof ruleRow>;

/** The app tests each against the field, a space and the type code. */
function withTypes({ pattern, types }: Rule): string {
  return `(?:${pattern}) (?:${types.replaceAll(' ', '|') || '.*'})`;
}

export function buildOperatorRules(): Omit<Rule, 'types'>[] {
  const rules = readTable('operatorRules', ruleRow);
  return FIELDS.flatMap((field) =>
    OPERATORS.flatMap((operator) => {
      const patterns = rules
        .filter((rule) => rule.field === field && rule.operator === operator)
        .map(withTypes);
      const { source } = new RegExp(`^(?:${patterns.join('|')})$`);
      return patterns.length > 0 ? [{ field, operator, pattern: source }] : [];
    }),
  );
}

export function buildMilitaryBlocks(): { first: string; last: string }[] {
  const address = z.string().regex(/^[\da-f]{6}$/);
  const blockRow = z.object({ first: address, last: address });
  return readTable('militaryBlocks', blockRow);
}

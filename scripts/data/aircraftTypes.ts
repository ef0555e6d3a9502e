import { z } from 'zod';
import { TYPE_CLASSES } from '../../src/features/identity/types';
import { readTable, toRows } from './sources';
import { spokenName } from './spokenName';

const SHORT_NAME = /\[(.+)\]/;

const typeRow = z.object({
  code: z.string().regex(/^[A-Z][A-Z\d]{1,3}$/),
  /** Square brackets mark the short name: "Airbus [A320]". */
  name: z.string().regex(SHORT_NAME),
  class: z.enum(TYPE_CLASSES),
  traits: z.string().regex(/^((wide|heavy|rare) ?)*$/),
  /** Empty where the name, spelled out, will do. */
  spoken: z.string(),
  /** Empty where it is the name. */
  article: z.string(),
});

export function buildAircraftTypes(): string[] {
  return toRows(
    readTable('aircraftTypes', typeRow).map((row) => {
      const name = row.name.replace(SHORT_NAME, '$1');
      return [
        row.code,
        name,
        SHORT_NAME.exec(row.name)?.[1] ?? name,
        spokenName(row.spoken || name),
        row.class,
        row.traits,
        row.article,
      ];
    }),
  );
}

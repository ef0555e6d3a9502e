import rows from '../../shared/data/aircraftTypes.json';
import { findRow } from '../../shared/data/rows';
import type { AircraftType, Shape, TypeClass } from './types';

export function typeByCode(code: string | null): AircraftType | null {
  const cells = findRow(rows, code?.trim().toUpperCase() ?? '');
  if (!cells) return null;
  const [key = '', name = '', shortName = '', spokenName = ''] = cells;
  const [typeClass, traits = '', articleTitle] = cells.slice(4);
  return {
    code: key,
    name,
    shortName,
    spokenName,
    class: typeClass as TypeClass,
    isWideBody: traits.includes('wide'),
    isHeavy: traits.includes('wide') || traits.includes('heavy'),
    isRare: traits.includes('rare'),
    articleTitle: articleTitle || name,
  };
}

const CLASS_SHAPES: Readonly<Record<TypeClass, Shape>> = {
  airliner: 'airliner',
  transport: 'airliner',
  bizjet: 'bizjet',
  light: 'light',
  helicopter: 'helicopter',
  fastjet: 'fastjet',
  glider: 'glider',
  balloon: 'unknown',
  drone: 'unknown',
};

/** The emitter categories of ADS-B. */
const CATEGORY_SHAPES = new Map<string | null, Shape>([
  ['A1', 'light'],
  ['A2', 'bizjet'],
  ['A3', 'airliner'],
  ['A4', 'airliner'],
  ['A5', 'heavy'],
  ['A6', 'fastjet'],
  ['A7', 'helicopter'],
  ['B1', 'glider'],
  ['B4', 'light'],
]);

export function shapeOf(
  type: AircraftType | null,
  category: string | null,
): Shape {
  if (!type) return CATEGORY_SHAPES.get(category) ?? 'unknown';
  return type.isHeavy ? 'heavy' : CLASS_SHAPES[type.class];
}

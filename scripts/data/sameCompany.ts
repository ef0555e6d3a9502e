const FILLER =
  /\b(air ?lines?|airways|air|aviation|international|company|co|ltd|inc|the|de)\b/g;

function core(name: string): string {
  const plain = name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return plain.replace(FILLER, '').replace(/[^a-z\d]/g, '');
}

/** Loose: with filler words and punctuation gone, one name holds the other. */
export function isSameCompany(a: string, b: string): boolean {
  const [shorter = '', longer = ''] = [core(a), core(b)].sort(
    (x, y) => x.length - y.length,
  );
  return shorter !== '' && longer.includes(shorter);
}

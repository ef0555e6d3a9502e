export const TAG_WORDING = {
  military: { text: 'MIL', spoken: 'Military' },
  special: { text: 'SPECIAL', spoken: 'Special interest' },
} as const;

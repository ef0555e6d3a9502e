declare module 'number-to-words' {
  export function toWords(value: number): string;
}

import type { TextStyle } from 'react-native';
import type { Point } from '../types';

/** Sets a React Native style whose numbers are all lengths. */
export function setStyle(element: HTMLElement, style: TextStyle): void {
  const css = Object.entries(style).map(([name, value]) => [
    name,
    typeof value === 'number' ? `${value}px` : value,
  ]);
  Object.assign(element.style, Object.fromEntries(css));
}

export function pinAt(element: HTMLElement, { x, y }: Point): void {
  element.style.transform = `translate(${x}px, ${y}px)`;
}

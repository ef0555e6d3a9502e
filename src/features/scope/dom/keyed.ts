import { shallow } from 'zustand/vanilla/shallow';

/** An element that is kept in step with one item. */
export interface Part<Item> {
  readonly element: Element;
  readonly show: (item: Item) => void;
  readonly remove?: () => void;
}

/** Gives a function that makes a parent's children those of a list, in order. */
export function keyedChildren<Item>(
  parent: Element,
  keyOf: (item: Item) => string,
  create: (item: Item) => Part<Item>,
): (items: readonly Item[]) => void {
  const parts = new Map<string, Part<Item>>();
  let order: readonly string[] = [];

  function rearrange(items: readonly Item[], keys: readonly string[]): void {
    for (const [key, part] of parts) {
      if (keys.includes(key)) continue;
      part.remove?.();
      part.element.remove();
      parts.delete(key);
    }
    let next = parent.firstElementChild;
    for (const item of items) {
      const part = parts.get(keyOf(item)) ?? create(item);
      parts.set(keyOf(item), part);
      if (part.element === next) next = next.nextElementSibling;
      else parent.insertBefore(part.element, next);
    }
  }

  return (items) => {
    const keys = items.map(keyOf);
    if (!shallow(keys, order)) rearrange(items, keys);
    order = keys;
    for (const item of items) parts.get(keyOf(item))?.show(item);
  };
}

/** The turn on screen, summed over the element and its ancestors. */
export function turnOf(locator) {
  return locator.evaluate((element) => {
    let matrix = new DOMMatrix();
    for (let node = element; node; node = node.parentElement) {
      matrix = new DOMMatrix(getComputedStyle(node).transform).multiply(matrix);
    }
    return Math.round((Math.atan2(matrix.b, matrix.a) * 180) / Math.PI) || 0;
  });
}

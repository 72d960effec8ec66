/** Runs in the page. Returns each element that overflows sideways and each undersized target. */
export function findLayoutProblems(): string[] {
  const MIN_TARGET_PX = 56;
  const MIN_KEY_HEIGHT_PX = 96;
  const TOLERANCE_PX = 1;

  const isExposed = (element: Element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const getName = (element: Element) => element.getAttribute('aria-label') ?? element.textContent;
  const problems: string[] = [];

  for (const element of [
    ...document.querySelectorAll('#root div, #root textarea, [aria-modal] div'),
  ].filter(isExposed)) {
    const { left, right } = element.getBoundingClientRect();
    const parentRight = element.parentElement.getBoundingClientRect().right;
    const isText = element.hasAttribute('dir');
    const isTextClipped =
      isText &&
      (element.scrollWidth > element.clientWidth + 3 || right > parentRight + TOLERANCE_PX);
    // A swiped row and the gauge's rotor leave the window on purpose.
    const isTransformed = element.closest('[style*="translateX(-"], [style*="rotate("]') !== null;
    const isOutsideWindow = left < -TOLERANCE_PX || right > innerWidth + TOLERANCE_PX;
    if ((isOutsideWindow && !isTransformed) || isTextClipped) {
      problems.push(`"${getName(element)}" overflows horizontally`);
    }

    // Text wraps inside a word only when the word is wider than its container.
    for (const node of isText ? element.childNodes : []) {
      for (const word of node.nodeType === Node.TEXT_NODE
        ? node.textContent.matchAll(/\w+/g)
        : []) {
        const range = document.createRange();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) {
          problems.push(`"${word[0]}" is split across lines`);
        }
      }
    }
  }

  const controls = document.querySelectorAll<HTMLElement>(
    '[role=button], [role=radio], [role=checkbox], [role=tab]',
  );
  for (const control of [...controls].filter(isExposed)) {
    const minHeight = /^(In|De)crease /.test(getName(control)) ? MIN_KEY_HEIGHT_PX : MIN_TARGET_PX;
    if (control.offsetWidth < MIN_TARGET_PX || control.offsetHeight < minHeight) {
      problems.push(`"${getName(control)}" is ${control.offsetWidth}×${control.offsetHeight}`);
    }
  }
  return problems;
}

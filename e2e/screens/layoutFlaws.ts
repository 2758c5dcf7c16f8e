/** Runs in the page. Lists each text or control in view that is cut off, broken inside a word, or too small to tap. */
export function layoutFlaws() {
  const flaws = new Set();
  const inView = (element) => element.checkVisibility() && !element.closest('[inert], select');

  function isCutOff(rect, element) {
    for (let box = element; box; box = box.parentElement) {
      const { left, right } = box.getBoundingClientRect();
      const { overflowX, backgroundColor } = getComputedStyle(box);
      const holdsContent = overflowX !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (holdsContent && (rect.left < left - 1 || rect.right > right + 1)) return true;
    }
    return false;
  }

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const text = texts.currentNode;
    if (!text.data.trim() || !inView(text.parentElement) || text.parentElement.matches('textarea')) continue;
    // A browser may break a line after a hyphen, and an e-mail address may be wider than a phone.
    for (const { 0: word, index } of text.data.matchAll(/\S+@\S+|[^\s\-–/]+/g)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1 && !word.includes('@')) flaws.add(`broken in two: ${word}`);
      if (isCutOff(range.getBoundingClientRect(), text.parentElement)) flaws.add(`cut off: ${text.data}`);
    }
  }

  for (const control of document.querySelectorAll('button, input, textarea, [aria-checked], [role=tab]')) {
    if (!inView(control)) continue;
    const rect = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (isCutOff(rect, control)) flaws.add(`cut off: ${name}`);
    if (Math.round(Math.min(rect.width, rect.height)) < 44) flaws.add(`too small: ${name}`);
  }
  return [...flaws];
}

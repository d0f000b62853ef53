/** The words in `scope` that are split across lines, cut short or out of reach at the side. */
export const cutWords = (scope) =>
  scope.evaluate((root) => {
    const cut = [];
    const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const text = texts.currentNode;
      if (text.parentElement.closest("[aria-hidden=true], [role=status]")) continue;
      const box = text.parentElement.closest("div, h1, h2, h3").getBoundingClientRect();
      let scroller = text.parentElement;
      while (scroller && getComputedStyle(scroller).overflowX !== "auto") {
        scroller = scroller.parentElement;
      }
      const edge = scroller ? box.right : Math.min(box.right, innerWidth);
      for (const { 0: word, index } of text.data.matchAll(/[^\s\-–]+/g)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
        const { right, top, height } = range.getBoundingClientRect();
        const outside = right > edge + 1 || top + height / 2 > box.bottom;
        if (lines.size > 1 || outside) cut.push(word);
      }
    }
    return cut;
  });

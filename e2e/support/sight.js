/** Whether all of it is on top, where a finger would land on it. */
export const isInSight = (locator) =>
  locator.evaluate((node) => {
    const { left, top, width, height } = node.getBoundingClientRect();
    return [0.1, 0.9].every((share) =>
      node.contains(document.elementFromPoint(left + width / 2, top + height * share))
    );
  });

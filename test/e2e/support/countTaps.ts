/** Runs action, and returns the number of pointer presses that the page received. Keys are not counted. */
export async function countTaps(page, action) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, true);
    return state;
  });
  await action();
  return counter.evaluate(({ tapCount }) => tapCount);
}

export function report(name, times, goal) {
  const sorted = times.map(Math.round).sort((a, b) => a - b);
  const median = sorted[sorted.length >> 1];
  console.log(`${name}: median ${median} ms, ${sorted[0]} to ${sorted.at(-1)} (${goal})`);
  return median;
}

/** Runs in the page. Sets `window.shownAt` to the end of the first frame that holds the text. */
export function watchFor({ selector, text }) {
  window.shownAt = new Promise((resolve) => {
    const observer = new MutationObserver(() => {
      if (![...document.querySelectorAll(selector)].some((node) => node.textContent.includes(text)))
        return;
      observer.disconnect();
      requestAnimationFrame(() => setTimeout(() => resolve(performance.now())));
    });
    observer.observe(document, { childList: true, subtree: true, characterData: true });
  });
}

/** Browsers speak whatever is written to the page's live region, which public/index.html holds. */
export function announce(message: string) {
  document.getElementById('announcer')?.replaceChildren(message);
}

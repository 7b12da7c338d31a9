/** React Native's call does nothing in a browser, so this speaks through the page's live region. */
export function announce(message: string) {
  document.getElementById('announcer')?.replaceChildren(message);
}

const LINGER_MS = 1000;
let clearing: ReturnType<typeof setTimeout> | undefined;

/** Writes to the live region in public/index.html, and leaves no child's name behind in it. */
export function announce(message: string): void {
  const region = document.getElementById('announcer');
  region?.replaceChildren(message);
  clearTimeout(clearing);
  clearing = setTimeout(() => region?.replaceChildren(), LINGER_MS);
}

/** On the web React Navigation reads the address bar itself. */
export const takeLaunchLink = undefined;

export function forgetLaunchLink(): void {
  window.history.replaceState(null, '', '/');
}

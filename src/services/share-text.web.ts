export async function shareText(message: string): Promise<string | undefined> {
  await navigator.clipboard.writeText(message);
  return 'Copied to the clipboard';
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "1 new remark", "2 new remarks". */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function distinct<T>(values: T[]): T[] {
  return [...new Set(values)];
}

/** Joins the parts that are there: "Mrs Rao • yesterday". */
export function joined(parts: (string | null | undefined | false)[], separator = ' • '): string {
  return parts.filter(Boolean).join(separator);
}

/** FNV-1a. It lets the phone recognise a text again without keeping the text. */
export function fingerprint(text: string): string {
  let hash = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ text.charCodeAt(i), 0x01000193);
  return (hash >>> 0).toString(36);
}

import { digest } from '../auth/secrets';

/** A read, ready to send. */
export type Answer = { version: string; body: Buffer; gzipped?: Buffer };

export function versionOf(text: string): string {
  return digest(text).slice(0, 16);
}

/** For content that has no `version` field. */
export function plainAnswer(content: object): Answer {
  const json = JSON.stringify(content);
  return { version: versionOf(json), body: Buffer.from(json) };
}

/** Adds `version`: unless given, a hash of the content, so that every server gives the same one. */
export function versionedAnswer<Body extends { version: string }>(
  content: Omit<Body, 'version'>,
  given?: string,
): Answer {
  const json = JSON.stringify(content);
  const version = given ?? versionOf(json);
  return { version, body: Buffer.from(`${json.slice(0, -1)},"version":"${version}"}`) };
}

import { isIP } from 'node:net';

import { InvalidArgumentError } from 'commander';

import { isSchoolDate } from '@/core/schedule/calendar';

export function isLoopback(host: string): boolean {
  return host === 'localhost' || host === '::1' || (isIP(host) === 4 && host.startsWith('127.'));
}

export function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('Use a number from 0 to 65535.');
}

export function parseHost(text: string): string {
  // Node takes an empty host to mean every network.
  if (text.trim()) return text.trim();
  throw new InvalidArgumentError('Use an address such as 127.0.0.1.');
}

export function parseDate(text: string): string {
  if (isSchoolDate(text)) return text;
  throw new InvalidArgumentError('Use a date such as 2027-02-01.');
}

export function parseInstant(text: string): Date {
  if (isSchoolDate(text.slice(0, 10)) && text[10] === 'T' && !Number.isNaN(Date.parse(text))) {
    return new Date(text);
  }
  throw new InvalidArgumentError('Use a date and time such as 2027-01-11T09:30:00Z.');
}

export function parsePublicUrl(text: string): string {
  const url = URL.parse(text);
  const isSafe =
    url?.protocol === 'https:' || (url?.protocol === 'http:' && isLoopback(url.hostname));
  if (isSafe && url.href === `${url.origin}/`) return url.origin;
  throw new InvalidArgumentError('Use an HTTPS address with no path: https://diary.example.org.');
}

export function parseProxies(text: string): string[] {
  const proxies = text.split(',').map((proxy) => proxy.trim());
  if (proxies.every((proxy) => proxy === 'loopback' || isIP(proxy.replace(/\/\d+$/, '')))) {
    return proxies;
  }
  throw new InvalidArgumentError('Use "loopback", or addresses and ranges such as 10.0.0.0/24.');
}

export function parseEncoding(text: string): string {
  try {
    return new TextDecoder(text).encoding;
  } catch {
    throw new InvalidArgumentError('Use a name such as windows-1252 or utf-16le.');
  }
}

export function collect(value: string, earlier: string[] = []): string[] {
  return [...earlier, value];
}

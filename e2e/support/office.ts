import { expect } from '@playwright/test';

/** The school's own system, and the stand-in's fault controls. */
export class Office {
  constructor(url, schoolId) {
    this.url = url;
    this.key = `key-${schoolId}`;
  }

  async call(method, path, body) {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        authorization: `Bearer ${this.key}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    expect(response.ok, text).toBe(true);
    return text && JSON.parse(text);
  }

  load(records) {
    return this.call('PUT', '/school/records?partial=true', records);
  }

  async requests() {
    return (await this.call('GET', '/school/requests')).requests;
  }

  reply(requestId, body) {
    return this.call('POST', `/school/requests/${requestId}/messages`, { body });
  }

  close(requestId) {
    return this.call('POST', `/school/requests/${requestId}/close`);
  }

  /** With no faults, all is well again. */
  fault(...faults) {
    return this.call('PUT', '/stand-in/faults', { faults });
  }
}

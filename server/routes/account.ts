import { z } from 'zod';

import { profileSchema, signInSchema } from '@/core/api/profile';
import { PASSWORD_MAX } from '@/core/rules/passwords';

import { changePassword } from '../auth/change-password';
import { registerDevice } from '../auth/devices';
import { endSession, revokeSession, writeAs } from '../auth/sessions';
import { signInWithPassword } from '../auth/sign-in';
import { storableText } from '../db/storable-text';
import { noContent } from '../http/api';
import type { Api } from '../http/api';
import { PUBLIC } from '../http/authentication';
import { sendAnswer } from '../http/send-answer';
import type { Services } from '../http/services';
import { plainAnswer } from '../reads/answer';
import { readProfile } from '../reads/profile';

const credentialsSchema = z.object({
  email: storableText.trim().toLowerCase().min(1).max(254),
  password: z.string().min(1).max(PASSWORD_MAX),
});

const passwordChangeSchema = z.object({
  current: credentialsSchema.shape.password,
  next: storableText.describe('8 to 256 characters.'),
});

const revocationSchema = z.object({
  tokenHash: z.hash('sha256', { error: "Must be the access token's SHA-256, in hex" }),
});

const deviceSchema = z.object({
  token: storableText.min(1).max(200).describe('A random id of this installation.'),
  platform: storableText.min(1).max(20),
});

export function accountRoutes(api: Api, services: Services): void {
  api.post(
    '/auth/password',
    {
      config: PUBLIC,
      schema: {
        summary: 'Sign in with a password',
        body: credentialsSchema,
        response: { 200: signInSchema },
      },
    },
    ({ body, ip }) =>
      signInWithPassword(services, { email: body.email, address: ip }, body.password),
  );

  api.post(
    '/auth/password/change',
    {
      schema: {
        summary: "Change the password, and end the account's other sessions",
        body: passwordChangeSchema,
        response: noContent,
      },
    },
    async ({ caller, body, ip }, reply) => {
      await changePassword(services, caller, { ...body, address: ip });
      return reply.code(204).send();
    },
  );

  api.get(
    '/me',
    {
      schema: {
        summary: 'The account, its students and their school',
        response: { 200: profileSchema },
      },
    },
    async ({ caller }, reply) => sendAnswer(reply, plainAnswer(await readProfile(caller))),
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'End the session and its device registration', response: noContent } },
    async ({ caller }, reply) => {
      await writeAs(services, caller, endSession);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/revoke',
    {
      config: PUBLIC,
      schema: {
        summary: "End a session by its token's hash, after a sign-out with no connection",
        body: revocationSchema,
        response: noContent,
      },
    },
    async ({ body }, reply) => {
      await revokeSession(services, Buffer.from(body.tokenHash, 'hex').toString('base64url'));
      return reply.code(204).send();
    },
  );

  api.post(
    '/devices',
    {
      schema: { summary: "Register the session's device", body: deviceSchema, response: noContent },
    },
    async ({ caller, body }, reply) => {
      await writeAs(services, caller, (locked) => registerDevice(locked, body));
      return reply.code(204).send();
    },
  );
}

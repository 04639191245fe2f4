import { choosing, continueWithGoogle } from '@/e2e/phone/google';
import { phoneForEachTest } from '@/e2e/phone/phone';
import { PARENT } from '@/e2e/support/school';

const phone = phoneForEachTest();

test("a school account signs in through the system browser and the app's scheme", async () => {
  await continueWithGoogle(phone, choosing(PARENT));
  await phone.screen.findByText('Asha Rao');
  expect(phone.device.browse).toHaveBeenCalledWith(expect.any(String), 'schooldiary://signed-in', {
    preferEphemeralSession: true,
  });

  // Android's browser has no such private session.
  await phone.openSettings();
  await phone.press('button', 'Sign out');
  await phone.screen.findByRole('button', { name: 'Sign in' });
  const warnings = phone.screen.queryAllByText(/^Your browser is still signed in to Google/);
  expect(warnings.length).toBe(phone.native.Platform.select({ ios: 0, android: 1 }));
});

test('an answer with another state is refused', async () => {
  await continueWithGoogle(
    phone,
    choosing(PARENT, (url) => url.replace('state=', 'state=0')),
  );
  await phone.screen.findByText("Google sign-in didn't finish. Try again.");
  expect(phone.device.keychain.size).toBe(0);
});

test('closing the browser returns quietly', async () => {
  await continueWithGoogle(phone, async () => ({ type: 'cancel' }));
  await phone.screen.findByRole('button', { name: /Google/, disabled: false });
  expect(phone.device.browse).toHaveBeenCalledTimes(1);
  expect(phone.screen.queryByRole('alert')).toBeNull();
});

test('a server with no Google client says so', async () => {
  await continueWithGoogle(phone, async (_, returnTo) => ({
    type: 'success',
    url: `${returnTo}?error=google_not_configured`,
  }));
  expect(await phone.screen.findByText(/Google sign-in isn't set up on this server/)).toBeTruthy();
});

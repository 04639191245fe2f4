import { http, phoneForEachTest } from '@/e2e/phone/phone';
import { PARENT } from '@/e2e/support/school';

const phone = phoneForEachTest();

/** Plays the system browser: follows redirects, and picks an account on the imitation's page. */
function choosing(email, tamper = (url) => url) {
  return async (start, returnTo) => {
    let url = start;
    while (!url.startsWith(returnTo)) {
      const { location, body } = await http(url);
      const chosen = () =>
        `${/action="(.*?)"/.exec(body)[1]}${new URL(url).search}&account=${email}`;
      url = new URL(location ?? chosen(), url).href;
    }
    return { type: 'success', url: tamper(url) };
  };
}

async function continueWithGoogle(browse) {
  phone.device.browse = jest.fn(browse);
  await phone.start();
  const name = 'Continue with school Google account';
  await phone.screen.findByRole('button', { name, disabled: false });
  await phone.press('button', name);
}

test("a school account signs in through the system browser and the app's scheme", async () => {
  await continueWithGoogle(choosing(PARENT));
  await phone.screen.findByText('Asha Rao');
  expect(phone.device.browse).toHaveBeenCalledWith(expect.any(String), 'schooldiary://signed-in', {
    preferEphemeralSession: true,
  });
});

test('an answer with another state is refused', async () => {
  await continueWithGoogle(choosing(PARENT, (url) => url.replace('state=', 'state=0')));
  await phone.screen.findByText("Google sign-in didn't finish. Try again.");
  expect(phone.device.keychain.size).toBe(0);
});

test('closing the browser returns quietly', async () => {
  await continueWithGoogle(async () => ({ type: 'cancel' }));
  await phone.screen.findByRole('button', { name: /Google/, disabled: false });
  expect(phone.device.browse).toHaveBeenCalledTimes(1);
  expect(phone.screen.queryByRole('alert')).toBeNull();
});

test('a server with no Google client says so', async () => {
  await continueWithGoogle(async (_, returnTo) => ({
    type: 'success',
    url: `${returnTo}?error=google_not_configured`,
  }));
  expect(await phone.screen.findByText(/Google sign-in isn't set up on this server/)).toBeTruthy();
});

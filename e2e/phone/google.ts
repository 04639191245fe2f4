import { http } from './phone';

/** Plays the system browser: follows redirects, and picks an account on the imitation's page. */
export function choosing(email, tamper = (url) => url) {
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

export async function continueWithGoogle(phone, browse) {
  phone.device.browse = jest.fn(browse);
  await phone.start();
  const name = 'Continue with school Google account';
  await phone.screen.findByRole('button', { name, disabled: false });
  await phone.press('button', name);
}

import { phoneForEachTest } from '@/e2e/phone/phone';

const phone = phoneForEachTest();

test("the bar goes by the connection, and netinfo's own polling and verdict are left out", async () => {
  await phone.signIn();
  expect(phone.device.netInfo.config.reachabilityShouldRun()).toBe(false);

  for (const isConnected of [true, null]) {
    phone.reportConnection({ isConnected: false, isInternetReachable: false });
    await phone.screen.findAllByText(/^Offline/);
    phone.reportConnection({ isConnected, isInternetReachable: false });
    await phone.until(() => expect(phone.screen.queryAllByText(/^Offline/).length).toBe(0));
  }
});

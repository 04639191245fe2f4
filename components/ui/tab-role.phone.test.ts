import { phoneForEachTest } from '@/e2e/phone/phone';

const phone = phoneForEachTest();

test("a tab says what it is in terms that the phone's screen reader has", async () => {
  await phone.signIn();
  await phone.press('tab', 'More');
  await phone.press('button', 'My requests');
  const spoken = async (name) => {
    const { props } = await phone.findTab(name);
    return [props.role, props.accessibilityState.selected, props.accessibilityValue.text];
  };
  expect([await spoken('More'), await spoken('Remarks')]).toEqual(
    phone.native.Platform.select({
      ios: [
        ['button', true, '3 new remarks, tab, 5 of 5'],
        ['button', false, 'tab, 1 of 2'],
      ],
      android: [
        ['tab', true, '3 new remarks'],
        ['tab', false, undefined],
      ],
    }),
  );
});

import { faultsIn } from './faults';
import { layOut } from './lay-out';

const WINDOWS = [
  { width: 320, height: 568, scale: 2, fontScale: 2 },
  { width: 320, height: 568, scale: 2, fontScale: 1 },
  { width: 390, height: 844, scale: 3, fontScale: 2 },
  { width: 390, height: 844, scale: 3, fontScale: 1 },
];

/** Lays the app out, and again once the views that ask for their size have been told it. */
async function settledBoxes({ screen, library, native }) {
  const window = native.Dimensions.get('window');
  const boxes = await layOut(screen.UNSAFE_root, window);
  library.act(() => {
    for (const { props, layout } of boxes)
      props.onLayout?.({ nativeEvent: { layout }, persist() {} });
  });
  return layOut(screen.UNSAFE_root, window);
}

/** Waits until the phone shows the landmark, and then finds the faults in each window. */
export async function layoutFaults(phone, landmark) {
  await phone.until(async () => {
    const texts = (await settledBoxes(phone)).flatMap(({ paragraph }) => paragraph?.text ?? []);
    expect(texts.join(' | ')).toMatch(landmark);
  });
  const found = {};
  for (const window of WINDOWS) {
    phone.library.act(() => phone.native.Dimensions.set({ window, screen: window }));
    for (const fault of new Set(faultsIn(await settledBoxes(phone), window))) {
      (found[fault] ??= []).push(`${window.width}/${window.fontScale * 100}%`);
    }
  }
  return Object.entries(found).map(([fault, windows]) => `${fault} at ${windows.join(', ')}`);
}

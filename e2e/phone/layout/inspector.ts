import { faultsIn } from './faults';
import { layOut } from './lay-out';

const WINDOWS = [
  { width: 320, height: 568, scale: 2, fontScale: 2 },
  { width: 320, height: 568, scale: 2, fontScale: 1 },
  { width: 390, height: 844, scale: 3, fontScale: 2 },
  { width: 390, height: 844, scale: 3, fontScale: 1 },
];

/** Lays out whatever the phone shows, in each window, and gathers the faults. */
export class Inspector {
  #found = new Map();
  #reported = new WeakMap();

  constructor(phone) {
    this.phone = phone;
  }

  get faults() {
    return [...this.#found].map(([fault, windows]) => `${fault} at ${[...windows].join(', ')}`);
  }

  /** Waits for the text, which also shows that the right screen was laid out. */
  async inspect(landmark) {
    const { screen, library, native } = this.phone;
    await this.phone.until(async () => {
      const boxes = await layOut(screen.UNSAFE_root, native.Dimensions.get('window'));
      this.#reportLayouts(boxes);
      expect(boxes.flatMap(({ paragraph }) => paragraph?.text ?? []).join(' | ')).toMatch(landmark);
    });
    for (const window of WINDOWS) {
      library.act(() => native.Dimensions.set({ window, screen: window }));
      this.#reportLayouts(await layOut(screen.UNSAFE_root, window));
      const boxes = await layOut(screen.UNSAFE_root, window);
      for (const fault of faultsIn(boxes, window)) {
        const windows = this.#found.get(fault) ?? new Set();
        this.#found.set(fault, windows.add(`${window.width}/${window.fontScale * 100}%`));
      }
    }
  }

  /** For the components that draw by their own measured size. */
  #reportLayouts(boxes) {
    this.phone.library.act(() => {
      for (const { element, props, layout } of boxes.filter((box) => box.props.onLayout)) {
        if (this.#reported.get(element) === JSON.stringify(layout)) continue;
        this.#reported.set(element, JSON.stringify(layout));
        props.onLayout({ nativeEvent: { layout }, persist() {} });
      }
    });
  }
}

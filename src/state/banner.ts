import { create } from 'zustand';

import type { Notice } from '@/core/api/events';
import { withoutRepeats } from '@/core/rules/notices';

type Banner = {
  /** The news that has not been opened since the app started, oldest first. */
  unopened: Notice[];
  /** The part of it that the banner is showing. */
  shown: Notice[];
  isListOpen: boolean;
};

export const useBanner = create<Banner>(() => ({ unopened: [], shown: [], isListOpen: false }));

export function showBanner(notice: Notice): void {
  useBanner.setState(({ unopened, shown }) => ({
    unopened: withoutRepeats([...unopened, notice]),
    shown: withoutRepeats([...shown, notice]),
  }));
}

export function dismissBanner(): void {
  useBanner.setState({ shown: [], isListOpen: false });
}

export function openNewsList(): void {
  useBanner.setState({ shown: [], isListOpen: true });
}

export function forgetNotices(isDone: (notice: Notice) => boolean): void {
  useBanner.setState(({ unopened, shown }) => ({
    unopened: unopened.filter((notice) => !isDone(notice)),
    shown: shown.filter((notice) => !isDone(notice)),
    isListOpen: false,
  }));
}

import { create } from 'zustand';

import type { Notice } from '@/core/api/events';

/** The news not yet dismissed, oldest first. The banner shows the latest. */
export const useBanner = create<{ notices: Notice[] }>(() => ({ notices: [] }));

export function showBanner(notice: Notice): void {
  useBanner.setState(({ notices }) => ({ notices: [...notices, notice] }));
}

export function dismissBanner(): void {
  useBanner.setState({ notices: [] });
}

import { onDemand } from '@/components/layout/on-demand';

export const MonthCalendar = onDemand('the calendar', () => import('./MonthCalendar'));

import type { Tone } from '@/src/theme/colors';
import type { AttendanceStatus } from '@/src/types/attendance';

export const STATUS_TONES: Record<AttendanceStatus, Tone> = {
  present: 'good',
  absent: 'bad',
  late: 'warning',
  excused: 'info',
};

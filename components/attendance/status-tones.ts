import type { AttendanceStatus } from '@/core/api/attendance';
import type { Tone } from '@/src/theme/colors';

export const STATUS_TONES: Record<AttendanceStatus, Tone> = {
  present: 'good',
  absent: 'bad',
  late: 'warning',
  excused: 'info',
};

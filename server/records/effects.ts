import type { Tables } from '../db/tables';

/** Homework and remarks dated further back than this raise no notice. */
export const NEWS_DAYS = 7;

/** Whom a load's changes concern, gathered as it goes. */
export class Effects {
  everyStudent = false;
  everyProfile = false;
  readonly students = new Set<string>();
  /** By `classKey`. */
  readonly classes = new Set<string>();
  /** Accounts whose profile changed. */
  readonly profiles = new Set<string>();
  /** Students who changed in the profile of every account linked to them. */
  readonly profilesOfStudents = new Set<string>();
  readonly newHomework: Tables['entries'][] = [];
  readonly newRemarks: Tables['remarks'][] = [];
}

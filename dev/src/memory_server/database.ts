import type {
  Account,
  Holiday,
  Household,
  PlanItem,
  Providers,
  Question,
  ReminderSchedule,
  SourceDetail,
} from "@bookbag/api";

/** The state of the in-memory server, as its one user sees it. A test reads and changes it freely. */
export interface Database {
  now: Date;
  providers: Providers;
  account: Account;
  household: Household | null;

  items: PlanItem[];
  holidays: Holiday[];

  sources: SourceDetail[];
  questions: Question[];
  reminders: ReminderSchedule;
}

/** The request and response bodies of the HTTP API. */
type Id = string;
type Instant = string;
type LocalDate = string;
export interface ErrorBody {
  code: string;
  message: string;
  requestId: string;
}

export interface Providers {
  apple: boolean;
  google: boolean;
}
export interface IdentitySignIn {
  identityToken: string;
  nonce?: string;
  displayName?: string;
}
export interface Session {
  accessToken: string;
  refreshToken: string;
  userId: Id;
}

export interface Account {
  userId: Id;
  email: string | null;
  addresses: string[];
  suggestedName: string | null;
  householdId: Id | null;
}

export type Role = "owner" | "adult" | "helper";
export type Region = "england_and_wales" | "scotland" | "northern_ireland";
export type SubscriptionState = "trial" | "active" | "grace" | "expired";
export type FeedStatus = "none" | "ok" | "error";
export type FeedError = "unreachable" | "not_found" | "not_a_calendar" | "address_refused" | "too_large" | "empty";
export interface SchoolInput {
  name: string;
  calendarFeedUrl?: string | null;
}
export interface ChildInput {
  firstName: string;
  yearGroup?: string | null;
  className?: string | null;
  colour: string;
  schoolId: Id;
}
export interface NewChild {
  firstName: string;
  yearGroup?: string | null;
  className?: string | null;
  colour: string;
  schoolIndex: number;
}
export interface NewHousehold {
  name: string;
  displayName: string;
  schools: SchoolInput[];
  children: NewChild[];
}
export interface Child {
  id: Id;
  firstName: string;
  yearGroup: string | null;
  className: string | null;
  colour: string;
  schoolId: Id;
}
export interface School {
  id: Id;
  name: string;
  calendarFeedUrl: string | null;
  feedLastFetchedAt: Instant | null;
  feedStatus: FeedStatus;
  feedError: FeedError | null;
  feedEventCount: number | null;
  isFeedPending: boolean;
}
export interface Member {
  id: Id;
  userId: Id;
  displayName: string;
  email: string;
  role: Role;
  joinedAt: Instant;
  reminderOffsetDays: number[];
}
export interface Invite {
  id: Id;
  email: string;
  role: Role;
  code: string | null;
  expiresAt: Instant;
  status: "pending" | "accepted" | "revoked" | "expired";
}
export interface YearRolloverEntry {
  childId: Id;
  nextYearGroup: string;
}
export interface Household {
  id: Id;
  name: string;
  ownerId: Id;
  inboundAlias: string;
  inboundAddress: string;
  timeZone: string;
  region: Region;
  createdAt: Instant;
  subscriptionState: SubscriptionState;
  trialEndsAt: Instant;
  subscriptionEndsAt: Instant | null;
  subscriptionPlan: "monthly" | "yearly" | null;
  queuedSourceCount: number;
  memberId: Id;
  members: Member[];
  invites: Invite[];
  children: Child[];
  schools: School[];
  yearRollover: YearRolloverEntry[];
}

export type ItemType = "event" | "deadline" | "todo";
export type ItemState = "needs_review" | "confirmed" | "done" | "cancelled";
export type ReviewReason =
  | "weekday_mismatch"
  | "to_be_confirmed"
  | "stale_relative_date"
  | "ambiguous_date"
  | "other_year_group"
  | "unknown_school"
  | "unknown_child"
  | "low_confidence";
export interface Evidence {
  start: number;
  end: number;
  before: string;
  text: string;
  after: string;
}
export interface Review {
  reason: ReviewReason;
  candidateDates: LocalDate[];
  audienceLabel: string | null;
}
export interface Proposal {
  kind: "move" | "cancel";
  targetItemId: Id;
}
export interface PlanItem {
  id: Id;
  sourceId: Id | null;
  type: ItemType;
  title: string;
  startAt: Instant | null;
  endAt: Instant | null;
  allDay: boolean;
  dueAt: Instant | null;
  childIds: Id[];
  schoolId: Id | null;
  notes: string | null;
  location: string | null;
  amountPence: number | null;
  confidence: number;
  state: ItemState;
  isConfirmed: boolean;
  isDone: boolean;
  isCancelled: boolean;
  isDeleted: boolean;
  externalUid: string | null;
  seriesId: Id | null;
  assigneeId: Id | null;
  doneBy: Id | null;
  evidence: Evidence | null;
  review: Review | null;
  proposal: Proposal | null;
  hasOpenProposal: boolean;
  reminderOffsetDays: number[] | null;
  updatedAt: Instant;
  updatedBy: Id | null;
}
export interface Holiday {
  date: LocalDate;
  name: string;
}
export interface Plan {
  items: PlanItem[];
  holidays: Holiday[];
}
export interface ItemEdit {
  editId: Id;
  updatedAt: Instant;
  type?: ItemType;
  title?: string;
  startAt?: Instant | null;
  endAt?: Instant | null;
  allDay?: boolean;
  dueAt?: Instant | null;
  childIds?: Id[];
  schoolId?: Id | null;
  notes?: string | null;
  location?: string | null;
  amountPence?: number | null;
  assigneeId?: Id | null;
  reminderOffsetDays?: number[] | null;
  isConfirmed?: boolean;
  isDone?: boolean;
  isDeleted?: boolean;
}
export interface NewItem {
  id: Id;
  sourceId?: Id | null;
  type: ItemType;
  title: string;
  startAt?: Instant | null;
  endAt?: Instant | null;
  allDay: boolean;
  dueAt?: Instant | null;
  childIds: Id[];
  schoolId?: Id | null;
  notes?: string | null;
  location?: string | null;
  amountPence?: number | null;
}

export type SourceKind = "email" | "photo" | "feed" | "text";
export type SourceStatus = "queued" | "processing" | "done" | "failed" | "empty";
export interface Source {
  id: Id;
  kind: SourceKind;
  status: SourceStatus;
  subject: string | null;
  preview: string;
  senderAddress: string | null;
  memberId: Id | null;
  originalSender: string | null;
  originalDate: LocalDate | null;
  schoolId: Id | null;
  receivedAt: Instant;
  error: string | null;
  itemCount: number;
}
export interface SourceFile {
  id: Id;
  name: string;
  contentType: string;
  byteCount: number;
  error: "unsupported" | "password_protected" | "corrupt" | "timed_out" | "too_large" | "too_many_pages" | null;
}
export interface SourceItem {
  item: PlanItem;
  evidence: Evidence | null;
}
export interface SourceDetail extends Source {
  bodyText: string;
  files: SourceFile[];
  items: SourceItem[];
}
export interface SourcePage {
  sources: Source[];
  nextCursor: string | null;
}

export interface ScheduledNotification {
  fireAt: Instant;
  title: string;
  body: string;
  itemIds: Id[];
  date: LocalDate;
}
export interface ReminderSchedule {
  delivery: "push" | "local";
  notifications: ScheduledNotification[];
}

export interface Citation {
  sourceId: Id;
  sourceKind: SourceKind;
  subject: string | null;
  receivedAt: Instant;
  quotation: string | null;
  start: number | null;
  end: number | null;
}
export interface Question {
  id: Id;
  text: string;
  answer: string;
  summary: string;
  citedSourceIds: Id[];
  citations: Citation[];
  askedAt: Instant;
}
export interface QuestionHistory {
  questions: Question[];
  remainingToday: number;
}

export type Topic = "plan" | "sources" | "household";
export interface HouseholdPatch {
  name?: string;
  timeZone?: string;
  region?: Region;
}
export interface MembershipPatch {
  displayName?: string;
  reminderOffsetDays?: number[];
}
export interface NewInvite {
  email: string;
  role: Role;
}
export interface InviteAcceptance {
  code: string;
  displayName: string;
  invitedEmail?: string;
}
export interface NewDevice {
  token: string;
  platform: "ios" | "android";
}

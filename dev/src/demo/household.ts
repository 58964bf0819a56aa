import type { Child, Household, Invite, Member, School } from "@bookbag/api";

/** Monday 2 November 2026, 9am in London. */
export const DEMO_NOW = "2026-11-02T09:00:00.000Z";
export const INVITE_CODE = "K7MP4X";

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: "sam",
    userId: "user-sam",
    displayName: "Sam",
    email: "sam@example.com",
    role: "owner",
    joinedAt: "2026-10-30T18:00:00Z",
    reminderOffsetDays: [2, 1],
    ...overrides,
  };
}

export function buildSchool(overrides: Partial<School> = {}): School {
  return {
    id: "oakfield",
    name: "Oakfield Primary",
    calendarFeedUrl: null,
    feedLastFetchedAt: null,
    feedStatus: "none",
    feedError: null,
    feedEventCount: null,
    isFeedPending: false,
    ...overrides,
  };
}

export function buildChild(overrides: Partial<Child> = {}): Child {
  return {
    id: "amy",
    firstName: "Amy",
    yearGroup: "Year 3",
    className: null,
    colour: "#1f6f6b",
    schoolId: "oakfield",
    ...overrides,
  };
}

export function buildInvite(overrides: Partial<Invite> = {}): Invite {
  return {
    id: "invite-jo",
    email: "jo@example.com",
    role: "helper",
    code: INVITE_CODE,
    expiresAt: "2026-11-09T09:00:00Z",
    status: "pending",
    ...overrides,
  };
}

/** Sam (the signed-in owner) and Priya, with Amy at Oakfield and Leo at Riverside. */
export function buildHousehold(overrides: Partial<Household> = {}): Household {
  return {
    id: "0b8f6a52-7c1e-4d39-9a44-5e2f1c7d8b90",
    name: "The Taylors",
    ownerId: "user-sam",
    inboundAlias: "k3m9x7qp",
    inboundAddress: "h-k3m9x7qp@in.bookbag.example",
    timeZone: "Europe/London",
    region: "england_and_wales",
    createdAt: "2026-10-30T18:00:00Z",
    subscriptionState: "trial",
    trialEndsAt: "2026-11-06T18:00:00Z",
    subscriptionEndsAt: null,
    subscriptionPlan: null,
    queuedSourceCount: 0,
    memberId: "sam",
    members: [
      buildMember(),
      buildMember({
        id: "priya",
        userId: "user-priya",
        displayName: "Priya",
        email: "priya@example.com",
        role: "adult",
      }),
    ],
    invites: [],
    children: [
      buildChild(),
      buildChild({ id: "leo", firstName: "Leo", yearGroup: "Year 8", colour: "#7b3f7a", schoolId: "riverside" }),
    ],
    schools: [
      buildSchool(),
      buildSchool({
        id: "riverside",
        name: "Riverside Academy",
        calendarFeedUrl: "https://riverside.example/calendar.ics",
        feedLastFetchedAt: "2026-11-02T06:00:00Z",
        feedStatus: "ok",
        feedEventCount: 24,
      }),
    ],
    yearRollover: [],
    ...overrides,
  };
}

/** Replaces the names in `household` with long ones, for layout checks. */
export function lengthenNames(household: Household): void {
  household.name = "The Featherstonehaugh-Okonkwo family";
  household.children.forEach((child) => (child.firstName += "-Alexandria Josephine"));
  household.schools.forEach((school) => (school.name = `St Bartholomew’s Church of England ${school.name}`));
  household.members.forEach((member) => {
    member.displayName += " Featherstonehaugh-Okonkwo";
    member.email = member.email.replace("@", ".featherstonehaugh-okonkwo@");
  });
}

/** The demo household as Priya, who does not own it, sees it. */
export function buildHouseholdAsAdult(overrides: Partial<Household> = {}): Household {
  return buildHousehold({ memberId: "priya", ...overrides });
}

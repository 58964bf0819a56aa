import type {
  Child,
  ChildInput,
  HouseholdEdit,
  Invite,
  InviteAcceptance,
  MembershipEdit,
  NewHousehold,
  NewInvite,
  School,
  SchoolInput,
} from "@bookbag/api";
import { v4 as createId } from "uuid";

import { buildChild, buildHousehold, buildInvite, buildMember, buildSchool, INVITE_CODE } from "../../demo/household";
import { deleteById, findById, requireHousehold, RouteError, type RouteContext, type Routes } from "../route";

function createHousehold({ database, body }: RouteContext<NewHousehold>) {
  const schools = body.schools.map((school) => buildSchool({ ...school, id: createId() }));
  const children = body.children.map(({ schoolIndex, ...child }) =>
    buildChild({ ...child, id: createId(), schoolId: schools[schoolIndex]?.id }),
  );
  const members = [buildMember({ displayName: body.displayName })];
  database.household = buildHousehold({ name: body.name, schools, children, members });
  database.items = [];
  database.sources = [];
  return database.household;
}

function acceptInvite({ database, body }: RouteContext<InviteAcceptance>) {
  if (body.code !== INVITE_CODE) throw new RouteError(400, "invalid_invite");
  database.household = buildHousehold();
  return database.household;
}

function transferOwnership({ database, body }: RouteContext<{ memberId: string }>) {
  const household = requireHousehold(database);
  findById(household.members, household.memberId).role = "adult";
  findById(household.members, body.memberId).role = "owner";
  return household;
}

function removeHousehold({ database }: RouteContext<unknown>): void {
  database.household = null;
}

function appendRow<Row>(rows: Row[], row: Row): Row {
  rows.push(row);
  return row;
}

export const householdRoutes: Routes = {
  "POST /households": createHousehold,
  "GET /household": ({ database }) => requireHousehold(database),
  "PATCH /household": ({ database, body }: RouteContext<HouseholdEdit>) =>
    Object.assign(requireHousehold(database), body),
  "DELETE /household": removeHousehold,
  "PATCH /household/membership": ({ database, body }: RouteContext<MembershipEdit>) => {
    const household = requireHousehold(database);
    Object.assign(findById(household.members, household.memberId), body);
    return household;
  },
  "DELETE /household/membership": removeHousehold,
  "POST /household/owner": transferOwnership,
  "DELETE /members/:id": ({ database, params }) => deleteById(requireHousehold(database).members, params.id),
  "POST /household/year-rollover": ({ database }) => Object.assign(requireHousehold(database), { yearRollover: [] }),
  "GET /household/export": ({ database }) => JSON.stringify({ household: database.household, items: database.items }),
  "GET /household/export.ics": () => "BEGIN:VCALENDAR\r\nEND:VCALENDAR\r\n",

  "POST /children": ({ database, body }: RouteContext<ChildInput>): Child =>
    appendRow(requireHousehold(database).children, buildChild({ ...body, id: createId() })),
  "PUT /children/:id": ({ database, params, body }: RouteContext<ChildInput>): Child =>
    Object.assign(findById(requireHousehold(database).children, params.id), body),
  "DELETE /children/:id": ({ database, params }) => deleteById(requireHousehold(database).children, params.id),

  "POST /schools": ({ database, body }: RouteContext<SchoolInput>): School =>
    appendRow(requireHousehold(database).schools, buildSchool({ ...body, id: createId() })),
  "PUT /schools/:id": ({ database, params, body }: RouteContext<SchoolInput>): School =>
    Object.assign(findById(requireHousehold(database).schools, params.id), body),
  "DELETE /schools/:id": ({ database, params }) => deleteById(requireHousehold(database).schools, params.id),
  "POST /schools/:id/feed-refresh": ({ database, params }): School =>
    Object.assign(findById(requireHousehold(database).schools, params.id), { isFeedPending: true }),

  "POST /invites": ({ database, body }: RouteContext<NewInvite>): Invite =>
    appendRow(requireHousehold(database).invites, buildInvite({ ...body, id: createId() })),
  "POST /invites/accept": acceptInvite,
  "POST /invites/:id/resend": ({ database, params }): Invite =>
    Object.assign(findById(requireHousehold(database).invites, params.id), { status: "pending" as const }),
  "DELETE /invites/:id": ({ database, params }) => deleteById(requireHousehold(database).invites, params.id),

  "POST /billing/transactions": ({ database }) =>
    Object.assign(requireHousehold(database), { subscriptionState: "active", queuedSourceCount: 0 }),
};

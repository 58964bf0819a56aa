/** Creates the demo household through the public API and SMTP. */
import type { Api, NewHousehold } from "@bookbag/api";

import { sendInboundMail, signInByEmail } from "./client";
import { DATABASE_URL, queryDatabase } from "./database";
import { buildDemoLetters, formatForwardedBody } from "./letters";
import type { Mailbox } from "./mailbox";
import { API_URL, INBOUND_DOMAIN, OWNER_EMAIL, PARTNER_EMAIL, PORTS } from "./settings";
import { waitUntil } from "./wait";

const DEMO_HOUSEHOLD: NewHousehold = {
  name: "The Taylors",
  displayName: "Sam",
  schools: [{ name: "Oakfield Primary School" }, { name: "Riverside Academy" }],
  children: [
    { firstName: "Amy", yearGroup: "Year 3", colour: "#1f6f6b", schoolIndex: 0 },
    { firstName: "Leo", yearGroup: "Year 8", colour: "#7b3f7a", schoolIndex: 1 },
  ],
};

/** Read from the database, because a sign-in on every start would use up the address's five codes an hour. */
export async function findDemoAddress(): Promise<string | undefined> {
  const [row] = await queryDatabase<{ inbound_alias: string }>(
    DATABASE_URL,
    `SELECT inbound_alias FROM user_email JOIN member USING (user_id)
     JOIN household ON household.id = member.household_id WHERE email = $1`,
    [OWNER_EMAIL],
  );
  return row && `h-${row.inbound_alias}@${INBOUND_DOMAIN}`;
}

/** Returns the household's forwarding address. */
export async function seedDemoHousehold(mailbox: Mailbox): Promise<string> {
  const owner = await signInByEmail(API_URL, mailbox, OWNER_EMAIL);
  const partner = await signInByEmail(API_URL, mailbox, PARTNER_EMAIL);
  const { inboundAddress } = await owner.createHousehold(DEMO_HOUSEHOLD);
  const { code } = await owner.createInvite({ email: PARTNER_EMAIL, role: "adult" });
  await partner.acceptInvite({ code: code ?? "", displayName: "Priya" });

  const now = new Date();
  for (const letter of buildDemoLetters(now)) {
    const message = { from: OWNER_EMAIL, to: inboundAddress, subject: `Fwd: ${letter.subject}` };
    await sendInboundMail(PORTS.inboundSmtp, { ...message, text: formatForwardedBody(letter, now) });
    // In order, because the last letter moves an item of an earlier one.
    await waitUntilSourcesAreProcessed(owner);
  }
  return inboundAddress;
}

async function waitUntilSourcesAreProcessed(api: Api): Promise<void> {
  await waitUntil("the letters are processed", async () => {
    const { sources } = await api.listSources();
    return sources.every((source) => source.status !== "processing");
  });
}

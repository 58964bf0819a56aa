/** `npm run dev:forward -- FILE.eml`: delivers a message to the demo household, as its owner. */
import { readFile } from "node:fs/promises";
import path from "node:path";

import { sendInboundMail } from "./client";
import { runCommand } from "./command";
import { findDemoAddress } from "./seed";
import { OWNER_EMAIL, PORTS } from "./settings";

runCommand(async ([file]) => {
  if (!file) throw new Error("usage: npm run dev:forward -- FILE.eml");
  const raw = await readFile(path.resolve(process.env.INIT_CWD ?? "", file));
  const address = await findDemoAddress();
  if (!address) throw new Error("there is no demo household; start `npm run dev` first");
  await sendInboundMail(PORTS.inboundSmtp, { envelope: { from: OWNER_EMAIL, to: address }, raw });
  console.log(`Sent ${file} to ${address}`);
});

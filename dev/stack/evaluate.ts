/** `npm run -s eval -- KIND PATH`: runs the production code on cases, and prints JSON Lines. */
import { spawnSync } from "node:child_process";
import path from "node:path";

import { runCommand } from "./command";
import { SERVER_DIRECTORY } from "./paths";

const CARGO_EXAMPLES: Record<string, string> = {
  extract: "evaluate_extraction",
  ask: "evaluate_ask",
  mail: "evaluate_mail",
  feed: "evaluate_feed",
};

runCommand(async ([kind = "", casePath]) => {
  const example = CARGO_EXAMPLES[kind];
  if (!example || !casePath)
    throw new Error("usage: npm run -s eval -- extract FILE | ask FILE | mail DIRECTORY | feed DIRECTORY");
  const args = [
    "run",
    "--quiet",
    "--locked",
    "--example",
    example,
    "--",
    path.resolve(process.env.INIT_CWD ?? "", casePath),
  ];
  const { status, error } = spawnSync("cargo", args, { cwd: SERVER_DIRECTORY, stdio: "inherit" });
  if (error) throw error;
  process.exitCode = status ?? 1;
});

import { verify } from "node:crypto";
import { readFileSync } from "node:fs";

import { signTransaction } from "./signTransaction";

test("a transaction verifies as ES256 against the published key", () => {
  const token = signTransaction({
    originalTransactionId: "1",
    householdId: "2",
    plan: "monthly",
    expiresAt: 4,
    iat: 3,
  });
  const [header, payload, signature] = token.split(".");
  const key = { key: readFileSync(`${__dirname}/public-key.pem`), dsaEncoding: "ieee-p1363" };

  expect(verify("sha256", Buffer.from(`${header}.${payload}`), key, Buffer.from(signature, "base64url"))).toBe(true);
});

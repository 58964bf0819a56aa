import type { BillingPlan } from "@bookbag/mobile/src/services/billing";
import { p256 } from "@noble/curves/nist.js";
import { base64urlnopad, hex } from "@scure/base";

/** The private half of public-key.pem. It is no secret, so only a development server may trust that key. */
const DEV_PRIVATE_KEY = hex.decode("36648ae1e812c691281b9be1d4016627f29b681a933ba5f15b4e1840f5982caa");

/** Times are in Unix seconds. */
export interface Transaction {
  originalTransactionId: string;
  householdId: string;
  plan: BillingPlan;
  expiresAt: number;
  billingIssueAt?: number;
  iat: number;
}

const encodeText = (text: string) => new TextEncoder().encode(text);
const encodeSegment = (value: object) => base64urlnopad.encode(encodeText(JSON.stringify(value)));

/** Returns an ES256 JWT. JWT libraries need WebCrypto, which Hermes lacks. */
export function signTransaction(transaction: Transaction): string {
  const content = `${encodeSegment({ alg: "ES256", typ: "JWT" })}.${encodeSegment(transaction)}`;
  return `${content}.${base64urlnopad.encode(p256.sign(encodeText(content), DEV_PRIVATE_KEY))}`;
}

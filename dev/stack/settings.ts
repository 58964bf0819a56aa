/** The fixed addresses and the test logins of `npm run dev`. */
export const PORTS = { api: 8080, inboundSmtp: 2525, mailboxSmtp: 1025, mailboxWeb: 1080, expo: 8081 } as const;
export const API_URL = `http://localhost:${PORTS.api}`;
export const OWNER_EMAIL = "sam@example.com";
export const PARTNER_EMAIL = "priya@example.com";
export const INBOUND_DOMAIN = process.env.INBOUND_DOMAIN ?? "inbound.bookbag.example";

/** MailDev, which receives all the mail that the server sends. */

import { LOOPBACK } from "./ports";
import { waitUntil } from "./wait";

export interface ReceivedMail {
  to: { address: string }[];
  subject: string;
  text?: string;
}

export interface Mailbox {
  /** Removes and returns the oldest mail to `address`, waiting for one if need be. */
  takeMail(address: string): Promise<ReceivedMail>;
  takeCode(address: string): Promise<string>;
  onMail(listener: (mail: ReceivedMail) => void): void;
  stop(): Promise<void>;
}

/** With no `webPort`, MailDev's web page is not served. */
export async function startMailbox(smtpPort: number, webPort?: number): Promise<Mailbox> {
  // The package can be imported only as an ES module.
  const { MailDev } = await import("maildev");
  const maildev = new MailDev({
    smtp: smtpPort,
    ip: LOOPBACK,
    web: webPort,
    webIp: LOOPBACK,
    disableWeb: webPort === undefined,
    silent: true,
  });
  const { smtp } = await maildev.start();
  const unreadMail: ReceivedMail[] = [];
  smtp.on("new", (mail: ReceivedMail) => unreadMail.push(mail));

  async function takeMail(address: string): Promise<ReceivedMail> {
    const isForAddress = (mail: ReceivedMail) => mail.to.some((recipient) => recipient.address === address);
    const mail = await waitUntil(`a mail to ${address} arrives`, () => unreadMail.find(isForAddress));
    unreadMail.splice(unreadMail.indexOf(mail), 1);
    return mail;
  }

  async function takeCode(address: string): Promise<string> {
    const { subject } = await takeMail(address);
    const code = /\d{6}/.exec(subject)?.[0];
    if (!code) throw new Error(`the subject "${subject}" has no 6-digit code`);
    return code;
  }

  return { takeMail, takeCode, onMail: (listener) => void smtp.on("new", listener), stop: () => maildev.stop() };
}

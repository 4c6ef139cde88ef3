import { randomUUID } from "node:crypto";

import axios from "axios";

export type Mail = { to: string; subject: string; text: string };
export type Push = { tokens: string[]; title: string; body: string; reportId: string | null };

export function createEmailAddress(): string {
  return `sanne-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the mail that the worker has delivered to `to`, oldest first. */
export async function listMail(apiUrl: string, to: string): Promise<Mail[]> {
  return (await axios.get<Mail[]>(`${apiUrl}/dev/mail`, { params: { to } })).data;
}

/** Returns the pushes that the worker has delivered to `token`, oldest first. */
export async function listPushes(apiUrl: string, token: string): Promise<Push[]> {
  return (await axios.get<Push[]>(`${apiUrl}/dev/pushes`, { params: { token } })).data;
}

function findInMail(mail: Mail, pattern: RegExp): string {
  const match = pattern.exec(mail.text);
  if (!match) throw new Error(`No match for ${pattern} in the mail "${mail.subject}"`);
  return match[0];
}

export function getSignInCode(mail: Mail): string {
  return findInMail(mail, /\b\d{6}\b/);
}

export function getLink(mail: Mail): string {
  return findInMail(mail, /https?:\/\/\S+/);
}

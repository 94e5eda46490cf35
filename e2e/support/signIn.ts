import type { APIRequestContext } from "@playwright/test";

import type { Phone } from "./phone";

const CODE_LENGTH = 6;

/** The subject of the latest email starts with the code. */
export async function readSignInCode(server: APIRequestContext, email: string): Promise<string> {
  const emails = await (await server.get("/dev/emails", { params: { to: email } })).json();
  return emails.at(-1).subject.slice(0, CODE_LENGTH);
}

export async function requestSignInCode(phone: Phone, email: string) {
  await phone.page.getByLabel("Email", { exact: true }).fill(email);
  await phone.getButton("Email me a code").click();
}

export async function signIn(phone: Phone, server: APIRequestContext, email: string) {
  await requestSignInCode(phone, email);
  await phone.getText("Check your email").waitFor();
  await phone.page.getByLabel("Sign-in code").fill(await readSignInCode(server, email));
}

export async function signUp(phone: Phone, server: APIRequestContext, nickname: string) {
  await signIn(phone, server, `${nickname.toLowerCase()}@example.com`);
  await phone.page.getByLabel("Nickname").fill(nickname);
  await phone.getButton("Start riding").click();
}

import { randomUUID } from "node:crypto";

import type { ChatMessageRequest } from "../../client/src/api/generated";
import type { Phone } from "./phone";
import type { Rider } from "./rider";

export async function postMessage(
  rider: Rider,
  tourId: string,
  text: string,
  fields: Partial<ChatMessageRequest> = {},
) {
  await rider.callApi("POST", `/tours/${tourId}/messages`, {
    text,
    clientId: randomUUID(),
    ...fields,
  });
}

export async function submitMessage(phone: Phone, text: string) {
  await phone.page.getByRole("textbox", { name: "Message" }).fill(text);
  await phone.getButton("Send").click();
}

import { emailFormSchema, extractCode } from "./signInInput";

describe("emailFormSchema", () => {
  it.each([
    " Marta@Example.COM\n",
    "mailto:marta@example.com",
    "Marta Vidal <marta@example.com>",
    "\u200bmarta@example.com\u00a0",
    "ｍａｒｔａ＠ｅｘａｍｐｌｅ．ｃｏｍ",
  ])("reduces %j to the address", (email) => {
    expect(emailFormSchema.parse({ email })).toEqual({ email: "marta@example.com" });
  });

  it.each(["", "marta", "marta@example", "a@example.com b@example.com"])("rejects %j", (email) => {
    expect(emailFormSchema.safeParse({ email }).success).toBe(false);
  });
});

describe("extractCode", () => {
  it.each(["012345", "012 345", "012-345", "０１２３４５", "012345 is your Byway code"])(
    "reads %j",
    (text) => {
      expect(extractCode(text, "")).toBe("012345");
    },
  );

  it("appends a typed digit", () => {
    expect(extractCode("482", "48")).toBe("482");
  });

  it("replaces the typed digits with a pasted code", () => {
    expect(extractCode("48482913", "48")).toBe("482913");
  });
});

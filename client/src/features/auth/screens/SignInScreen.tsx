import { type ReactNode, useState } from "react";

import { CodeStep } from "../components/CodeStep";
import { EmailStep } from "../components/EmailStep";

export function SignInScreen(): ReactNode {
  const [email, setEmail] = useState("");
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(recipient) => {
        setEmail(recipient);
        setIsCodeSent(true);
      }}
    />
  );
}

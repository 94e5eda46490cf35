import { useQuery } from "@tanstack/react-query";
import axios from "axios";
import { type ReactNode, use } from "react";

import type { SignInResponse } from "../../../client/src/api/generated";
import { runDetached } from "../../../client/src/core/logging";
import { SignedInContext } from "../../../client/src/services/useAccount";
import { useServices } from "../../../client/src/services/useServices";

interface DemoLogin {
  email: string;
  nickname: string;
}

export function DemoLoginControls(): ReactNode {
  const { adapters, session } = useServices();
  const user = use(SignedInContext)?.user;
  const { data: logins } = useQuery({
    queryKey: ["demoLogins"],
    queryFn: async () => (await axios.get<DemoLogin[]>(`${adapters.apiUrl}/dev/logins`)).data,
    // The first start imports the road data before the server answers.
    retry: true,
    retryDelay: 1000,
    networkMode: "always",
    meta: { isPersisted: false },
  });

  async function switchRider(login: DemoLogin): Promise<void> {
    await session.endSession("signedOut");
    const response = await axios.post<SignInResponse>(`${adapters.apiUrl}/dev/sessions`, login);
    await session.signIn(response.data);
  }

  return (
    <section>
      <h2>Sign in as a fictional demo rider</h2>
      {logins?.map((login) => (
        <button
          key={login.email}
          aria-pressed={login.nickname === user?.nickname}
          onClick={() => runDetached("switchRider", switchRider(login))}
        >
          {login.nickname}
        </button>
      ))}
      <p>
        {logins
          ? "For any other address, the terminal prints the code."
          : "Waiting for the server…"}
      </p>
    </section>
  );
}

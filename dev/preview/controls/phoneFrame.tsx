import { createRoot } from "react-dom/client";

import type { AppServices } from "../../../client/src/services/appServices";
import { SessionProvider } from "../../../client/src/services/SessionProvider";
import { ServicesContext } from "../../../client/src/services/useServices";
import { ControlPanel } from "./ControlPanel";

/** In an iframe, the app measures a phone-sized window. */
export function renderPhoneFrame(): void {
  createRoot(document.getElementById("root") ?? document.body).render(
    <main className="workbench">
      <iframe title="Byway" src={window.location.href} allow="microphone; autoplay" />
      <aside id="controls" />
    </main>,
  );
}

/** Called inside the iframe, so that the controls share the app's services. */
export function mountControlPanel(services: AppServices): void {
  const container = window.parent.document.getElementById("controls");
  if (container === null) return;
  createRoot(container).render(
    <ServicesContext value={services}>
      <SessionProvider>
        <ControlPanel />
      </SessionProvider>
    </ServicesContext>,
  );
}

import type { ReactNode } from "react";
import { useStore } from "zustand";

import { PERMISSION_NAMES } from "../../../client/src/ports/PermissionProvider";
import { simulator } from "../simulation/simulator";

export function DeviceControls(): ReactNode {
  const { isOffline, permissions, headingDegrees } = useStore(simulator.store);
  return (
    <section>
      <h2>Phone</h2>
      <label>
        <input
          type="checkbox"
          checked={isOffline}
          onChange={(event) => simulator.store.setState({ isOffline: event.target.checked })}
        />
        Offline
      </label>
      {PERMISSION_NAMES.map((name) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={permissions[name] === "denied"}
            onChange={(event) =>
              simulator.setPermission(name, event.target.checked ? "denied" : "granted")
            }
          />
          Deny {name}
        </label>
      ))}
      <label>
        Compass
        <input
          type="range"
          max={359}
          value={headingDegrees}
          onChange={(event) =>
            simulator.store.setState({ headingDegrees: event.target.valueAsNumber })
          }
        />
        {headingDegrees}°
      </label>
    </section>
  );
}

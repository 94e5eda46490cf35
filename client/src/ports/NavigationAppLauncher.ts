import type { Coordinate } from "../core/geometry";

export interface NavigationAppLauncher {
  /** Lets the rider pick an installed navigation app, which plans its own route to `destination`. */
  openDirections(destination: Coordinate): Promise<void>;
}

import { addDays } from "date-fns/addDays";
import { isEqual } from "date-fns/isEqual";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { subMinutes } from "date-fns/subMinutes";
import { z } from "zod";

import type { TourVisibility } from "../../../api/generated";
import { countCharacters, createTextSchema } from "../../../core/text";
import type { NamedWaypoint } from "./waypoints";

export const MAX_TITLE_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 1000;
const DEFAULT_START_HOUR = 9;
// A rider who picks the current time still needs a few minutes to fill in the rest.
const MAX_START_AGE_MINUTES = 15;

export interface TourDetails {
  title: string;
  description: string;
  startAt: Date;
  visibility: TourVisibility;
}

export function createDefaultDetails(now: Date): TourDetails {
  const startAt = setHours(startOfDay(addDays(now, 1)), DEFAULT_START_HOUR);
  return { title: "", description: "", startAt, visibility: "friends" };
}

/** `initialStartAt` stays valid, so that a host can edit a tour that is running late. */
export function createDetailsSchema(initialStartAt: Date): z.ZodType<TourDetails, TourDetails> {
  const isStartValid = (startAt: Date): boolean =>
    isEqual(startAt, initialStartAt) || startAt >= subMinutes(Date.now(), MAX_START_AGE_MINUTES);

  return z.object({
    title: createTextSchema({
      minLength: 1,
      maxLength: MAX_TITLE_LENGTH,
      tooShortMessage: "Give the tour a title.",
    }),
    description: createTextSchema({ maxLength: MAX_DESCRIPTION_LENGTH }),
    startAt: z.date().refine(isStartValid, "That time has passed. Choose a later one."),
    visibility: z.enum(["public", "friends", "invite_only"]),
  });
}

/** "Gavà to Gelida" or "Gavà round trip". */
export function describeItinerary(waypoints: readonly NamedWaypoint[]): string {
  const [start, ...laterWaypoints] = waypoints;
  const end = laterWaypoints.at(-1);
  if (!start || !end) return "";
  return start.name === end.name ? `${start.name} round trip` : `${start.name} to ${end.name}`;
}

export function createDefaultTitle(waypoints: readonly NamedWaypoint[]): string {
  const title = describeItinerary(waypoints);
  return countCharacters(title) <= MAX_TITLE_LENGTH ? title : "";
}

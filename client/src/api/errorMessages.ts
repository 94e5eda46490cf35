import type { ErrorResponse } from "./generated";

/** The type is exhaustive: a new code on the server fails compilation until it has text here. */
export const MESSAGE_BY_ERROR_CODE: Record<ErrorResponse["code"], string> = {
  forbidden: "You’re not allowed to do that.",
  internal_error: "Something went wrong. Please try again.",
  invalid_input: "Some of that can’t be saved. Check what you entered.",
  not_found: "That’s no longer available.",
  payload_too_large: "That file is too large.",
  rate_limit_exceeded: "Too many tries. Wait a little, then try again.",
  service_unavailable: "Byway’s server isn’t available right now. Try again in a moment.",
  unauthenticated: "Please sign in again.",

  code_expired: "That code is no longer valid. Ask for a new one.",
  code_incorrect: "That code isn’t right. Check the latest email.",
  email_rejected: "That address doesn’t accept email. Check it for typos.",
  email_unavailable: "We can’t send email right now. Try again in a few minutes.",
  nickname_taken: "That nickname is taken.",
  profile_incomplete: "Choose a nickname first.",
  friend_request_not_pending: "That request has already been answered.",

  leg_too_long: "That stretch is over 500 km. Add a waypoint in between.",
  no_highway_free_route: "There’s no way there without a highway.",
  no_road_nearby: "There’s no road near that point.",
  road_data_unavailable: "Route planning isn’t available right now. Try again later.",
  waypoint_limit_exceeded: "Up to 10 waypoints.",

  host_cannot_leave: "Hosts can’t leave their own tour. Cancel it instead.",
  invitee_not_friend: "You can only invite your friends.",
  join_request_not_pending: "That request has been answered or withdrawn.",
  removed_from_tour: "The host removed you from this tour.",
  start_too_early: "You can start the ride from 2 hours before its start time.",
  tour_ended: "This tour is over.",
  tour_not_live: "This ride isn’t live.",
  tour_not_planned: "This tour has already started or ended.",

  course_id_taken: "This recording belongs to another account.",
  course_point_limit_exceeded: "That track has more than 200,000 points.",
  course_too_short: "That track is too short. A course needs at least 2 points and 100 m.",
  gpx_coordinate_invalid: "That GPX file has a point with an invalid position.",
  gpx_empty: "That GPX file has no track, route or waypoints.",
  gpx_malformed: "That file is damaged, or isn’t a GPX file.",
  gpx_format_unsupported: "That’s not a GPX file. Export it as GPX and try again.",

  check_in_inaccurate: "Your GPS position wasn’t accurate enough to check in.",
  check_in_out_of_range: "You were too far from the spot to check in.",

  photo_unavailable: "One of the photos has expired. Try again to upload it anew.",
  photo_pixel_limit_exceeded: "That photo is over 100 megapixels.",
  photo_unreadable: "That file isn’t a photo that Byway can read.",
};

-- Rows in the format of revision 0002. Never adapt them to a later schema.
DO $$
DECLARE
  row_id uuid := '00000000-0000-4000-8000-000000000001';
  marta uuid := row_id;
  jordi uuid := gen_random_uuid();
  nuria uuid := gen_random_uuid();
  photo text := '/media/0123456789abcdef0123456789abcdef.jpg';
  whole_path text := '_awwmA_}}rB_pR?';
  trimmed_path text := 'g}{wmA_}}rBowH?';
BEGIN
  INSERT INTO users (id, email, nickname, nickname_key, bike_model, photo_url, deletion_requested_at)
  VALUES
    (marta, 'marta@example.com', 'Marta', 'marta', 'MT-07', photo, NULL),
    (jordi, 'jordi@example.com', 'Jordi', 'jordi', NULL, NULL, NULL),
    (nuria, 'nuria@example.com', 'Núria', 'núria', NULL, NULL, NULL),
    (gen_random_uuid(), 'no-profile@example.com', NULL, NULL, NULL, NULL, NULL),
    (gen_random_uuid(), NULL, NULL, NULL, NULL, NULL, now());

  INSERT INTO sign_in_codes (email, code_hash, failed_attempt_count, expires_at)
  VALUES ('pau@example.com', repeat('a', 64), 1, now());

  INSERT INTO auth_sessions (id, user_id, last_used_at) VALUES (row_id, marta, now());

  INSERT INTO push_tokens (token, platform, auth_session_id) VALUES ('device-token', 'ios', row_id);

  INSERT INTO photos (url, owner_id, reference_count, expires_at) VALUES (photo, marta, 2, now());

  INSERT INTO friendships (id, requester_id, addressee_id, status)
  VALUES (row_id, marta, jordi, 'accepted');

  INSERT INTO blocks (blocker_id, blocked_id) VALUES (marta, nuria);

  INSERT INTO notifications (id, user_id, actor_id, type, target_id, read)
  VALUES (row_id, marta, jordi, 'friend_accepted', jordi, false);

  INSERT INTO courses (
    id, owner_id, name, is_public, started_at, distance_m, duration_s, moving_time_s,
    elevation_gain_m, thumbnail_polylines, shared_thumbnail_polylines, use_count,
    post_reference_count
  )
  VALUES (
    row_id, marta, 'Ordal pass', true, '2026-05-28T20:26:40Z', 1112, 60, 60,
    20, ARRAY[whole_path], ARRAY[trimmed_path], 1,
    1
  );

  INSERT INTO course_tracks (
    course_id, packed_points, polylines, shared_polylines, elevation_profile_m,
    shared_elevation_profile_m
  )
  VALUES (
    row_id,
    decode(
      '6666666666a64440666666666666fe3f0000804804e77942000000000000594000000000'
      '48e17a14aea74440666666666666fe3f0000265704e779420000000000005e4000000000',
      'hex'
    ),
    ARRAY[whole_path], ARRAY[trimmed_path], ARRAY[100, 120], ARRAY[105, 115]
  );

  INSERT INTO tours (
    id, host_id, source_course_id, title, description, start_at, visibility, status, started_at,
    route_polyline, thumbnail_polyline, distance_m, duration_s, start_name, end_name,
    member_count, popularity_score, legs
  )
  VALUES (
    row_id, marta, row_id, 'Garraf bends', 'Full tanks', now(), 'invite_only', 'live', now(),
    whole_path, whole_path, 1112, 60, 'Gavà', 'Begues',
    1, 1,
    '[{"distanceM": 1112, "durationS": 60, "maneuvers": [
      {"kind": "depart", "instruction": "Drive north", "streetName": null, "pointIndex": 0}
    ]}]'
  );

  INSERT INTO waypoints (id, tour_id, "order", kind, name, lat, lon)
  VALUES
    (gen_random_uuid(), row_id, 0, 'start', 'Gavà', 41.3, 1.9),
    (gen_random_uuid(), row_id, 1, 'end', 'Begues', 41.31, 1.9);

  INSERT INTO tour_members (tour_id, user_id, role, status, joined_at, join_order)
  VALUES (row_id, marta, 'host', 'joined', now(), 0), (row_id, jordi, 'rider', 'invited', NULL, NULL);

  INSERT INTO invitations (id, tour_id, from_id, to_id, status)
  VALUES (row_id, row_id, marta, jordi, 'pending');

  INSERT INTO chat_messages (id, tour_id, sender_id, client_id, kind, text, lat, lon)
  VALUES (row_id, row_id, marta, row_id, 'need_fuel', 'Need fuel', 41.3, 1.9);

  INSERT INTO posts (id, author_id, text, photo_urls, course_id)
  VALUES (row_id, marta, 'Dry roads', ARRAY[photo], row_id);

  INSERT INTO reports (id, reporter_id, rider_id, post_id, reason, details)
  VALUES (row_id, jordi, marta, row_id, 'spam', 'An advert');

  INSERT INTO stamp_tours (id, title, description) VALUES (row_id, 'Hill towns', '');

  INSERT INTO stamp_spots (id, stamp_tour_id, "order", name, lat, lon, radius_m)
  VALUES (row_id, row_id, 0, 'Gelida', 41.44, 1.86, 100);

  INSERT INTO stamp_check_ins (id, user_id, spot_id, lat, lon, created_at)
  VALUES (row_id, marta, row_id, 41.44, 1.86, now());

  INSERT INTO road_data (id, osm_file_sha256, min_lat, min_lon, max_lat, max_lon)
  VALUES (row_id, repeat('b', 64), 41.2, 1.7, 41.6, 2.1);

  INSERT INTO places (id, name, kind, lat, lon) VALUES (0, 'Gavà', 'town', 41.3, 1.9);

  INSERT INTO place_terms (id, term, place_id, is_locality, weight, lat, lon)
  VALUES (0, 'gava', 0, true, 9.5, 41.3, 1.9);
END $$;

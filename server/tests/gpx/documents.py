def build_gpx(body, *, encoding="UTF-8"):
    return (
        f'<?xml version="1.0" encoding="{encoding}"?>'
        f'<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">{body}</gpx>'
    ).encode(encoding)


def build_points(tag, *latitudes):
    return "".join(f'<{tag} lat="{lat}" lon="2"/>' for lat in latitudes)


def build_track(*segment_bodies):
    return "<trk>" + "".join(f"<trkseg>{body}</trkseg>" for body in segment_bodies) + "</trk>"

from fastapi import Response

GPX_MEDIA_TYPE = "application/gpx+xml"
# A `response_class` with this media type would describe the route's JSON errors as GPX too.
GPX_RESPONSE_SCHEMA = {"content": {GPX_MEDIA_TYPE: {"schema": {"type": "string"}}}}


def build_gpx_response(content: bytes) -> Response:
    return Response(content, media_type=GPX_MEDIA_TYPE)

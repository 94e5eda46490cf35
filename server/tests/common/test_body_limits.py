import pytest

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}


class CountingBody:
    """A streamed body of 1,000 chunks of 1 KB."""

    def __init__(self):
        self.sent_chunk_count = 0

    async def __aiter__(self):
        for _ in range(1000):
            self.sent_chunk_count += 1
            yield b" " * 1024


@pytest.mark.parametrize(
    ("path", "max_bytes"),
    [
        ("/auth/codes", 65_536),
        ("/media", 10_486_784),
        ("/courses", 26_214_400),
        ("/courses/import", 26_215_424),
    ],
)
async def test_declared_length_over_limit_is_413(rider, path, max_bytes):
    response = await rider.post(path, headers={"Content-Length": str(max_bytes + 1)})

    assert (response.status_code, response.json()["maxBytes"]) == (413, max_bytes)


async def test_body_of_exactly_64_kb_is_accepted(guest):
    body = b'{"email": "marta@example.com"}'.ljust(65_536)
    headers = {"Content-Type": "application/json"}

    response = await guest.post("/auth/codes", content=body, headers=headers)

    assert response.status_code == 204


async def test_streamed_body_is_not_read_past_limit(guest):
    body = CountingBody()

    response = await guest.post("/auth/codes", content=body)

    assert (response.status_code, body.sent_chunk_count) == (413, 65)


@pytest.mark.parametrize("path", ["/media", "/courses", "/courses/import"])
async def test_upload_of_guest_is_not_read(guest, path):
    body = CountingBody()

    response = await guest.post(path, content=body, headers=MULTIPART_HEADERS)

    assert (response.status_code, body.sent_chunk_count) == (401, 0)

async def test_declared_length_over_limit_is_413(guest):
    response = await guest.post("/auth/codes", content=b" " * 65_537)

    assert (response.status_code, response.json()["maxBytes"]) == (413, 65_536)


async def test_streamed_body_is_not_read_past_limit(guest):
    sent_chunk_count = 0

    async def generate_chunks():
        nonlocal sent_chunk_count
        for _ in range(1000):
            sent_chunk_count += 1
            yield b" " * 1024

    response = await guest.post("/auth/codes", content=generate_chunks())

    assert (response.status_code, sent_chunk_count) == (413, 65)

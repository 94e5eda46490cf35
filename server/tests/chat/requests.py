from uuid import uuid4


async def post_message(rider, tour, text="See you at nine", **fields):
    body = {"text": text, "clientId": str(uuid4()), **fields}
    return await rider.post(f"/tours/{tour.id}/messages", json=body)


async def fetch_history_page(rider, tour, **params):
    return (await rider.get(f"/tours/{tour.id}/messages", params=params)).json()


async def list_message_texts(rider, tour, **params):
    page = await fetch_history_page(rider, tour, **params)
    return [message["text"] for message in page["items"]]

"""An SMTP server that accepts connections and never greets. tests/auth covers the refusals."""

import asyncio

import pytest

from byway.auth.smtp import SMTP_TIMEOUT_S, SmtpEmailSender

# The factor is a margin for a busy machine.
RESPONSE_TIMEOUT_S = 3 * SMTP_TIMEOUT_S


@pytest.fixture
def smtp_connections():
    return asyncio.Queue()


@pytest.fixture
async def email_sender(settings, smtp_connections):
    server = await asyncio.start_server(
        lambda _reader, writer: smtp_connections.put_nowait(writer), "127.0.0.1"
    )
    port = server.sockets[0].getsockname()[1]
    yield SmtpEmailSender(settings.model_copy(update={"smtp_port": port}))
    server.close()


@pytest.fixture
async def code_request(guest):
    request = asyncio.create_task(guest.post("/auth/codes", json={"email": "marta@example.com"}))
    yield request
    await asyncio.wait([request])


@pytest.fixture
async def smtp_connection(code_request, smtp_connections):
    connection = await asyncio.wait_for(smtp_connections.get(), RESPONSE_TIMEOUT_S)
    yield connection
    connection.close()


@pytest.mark.usefixtures("smtp_connection")
async def test_unresponsive_smtp_server_is_503(code_request):
    response = await asyncio.wait_for(code_request, RESPONSE_TIMEOUT_S)

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")


async def test_smtp_connection_closed_without_reply_is_503(code_request, smtp_connection):
    smtp_connection.close()

    response = await code_request

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")


@pytest.mark.usefixtures("smtp_connection")
async def test_request_that_waits_for_smtp_holds_no_database_connection(resources):
    assert resources.database.engine.pool.checkedout() == 0

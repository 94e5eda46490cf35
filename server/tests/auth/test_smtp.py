from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from byway.auth.smtp import SmtpEmailSender
from tests.support.network import find_free_port


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802 (aiosmtpd hook)
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd hook)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_settings(settings):
    return settings.model_copy(update={"smtp_port": find_free_port(), "smtp_security": "none"})


@pytest.fixture
def email_sender(smtp_settings):
    return SmtpEmailSender(smtp_settings)


@pytest.fixture
def smtp_server(smtp_settings):
    handler = RecordingSmtpHandler()
    controller = Controller(
        handler,
        hostname="127.0.0.1",
        port=smtp_settings.smtp_port,
        server_hostname="localhost",
        enable_SMTPUTF8=False,
    )
    controller.start()
    yield handler
    controller.stop()


def request_code(guest, email="marta@example.com"):
    return guest.post("/auth/codes", json={"email": email})


async def test_code_delivered_over_smtp_signs_in(guest, smtp_server):
    await request_code(guest)
    [message] = smtp_server.messages

    response = await guest.post(
        "/auth/sessions", json={"email": message["To"], "code": message["Subject"][:6]}
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("recipient_reply", "expected_code"),
    [("550 No such user", "email_rejected"), ("451 Try again later", "email_unavailable")],
)
async def test_refused_recipient_is_reported(guest, smtp_server, recipient_reply, expected_code):
    smtp_server.recipient_reply = recipient_reply

    assert (await request_code(guest)).json()["code"] == expected_code


async def test_international_domain_is_sent_as_punycode(guest, smtp_server):
    await request_code(guest, "marta@münchen.example.com")

    assert smtp_server.messages[0]["To"] == "marta@xn--mnchen-3ya.example.com"


@pytest.mark.usefixtures("smtp_server")
@pytest.mark.parametrize("email", ["núria@example.com", "=?utf-8?q?jordi?=@example.com"])
async def test_address_that_smtp_cannot_carry_is_rejected(guest, email):
    assert (await request_code(guest, email)).json()["code"] == "email_rejected"


async def test_code_is_not_sent_in_plaintext_when_starttls_is_missing(
    guest, smtp_server, smtp_settings
):
    smtp_settings.smtp_security = "starttls"

    response = await request_code(guest)

    assert (response.status_code, smtp_server.messages) == (503, [])


async def test_unreachable_smtp_server_is_503(guest):
    response = await request_code(guest)

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")

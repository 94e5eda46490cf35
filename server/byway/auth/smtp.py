import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib
import structlog
from email_validator import validate_email

from byway.auth.errors import EmailRejectedError, EmailUnavailableError
from byway.ports import Email
from byway.settings import Settings

# Below the app's 10 s request timeout, so that the rider sees the cause.
SMTP_TIMEOUT_S = 7
MIN_PERMANENT_FAILURE_CODE = 500

logger = structlog.get_logger()


def encode_recipient(address: str) -> str:
    """Convert the domain to Punycode, which needs no SMTPUTF8 support from the server."""
    # The email package would decode an RFC 2047 encoded word, and so address another mailbox.
    if "=?" in address:
        raise EmailRejectedError("email contains an encoded word")
    return validate_email(address, check_deliverability=False).ascii_email or address


def is_permanent_recipient_failure(error: Exception, recipient: str) -> bool:
    if isinstance(error, aiosmtplib.SMTPNotSupported):
        return not recipient.isascii()
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and all(
        refusal.code >= MIN_PERMANENT_FAILURE_CODE for refusal in error.recipients
    )


class SmtpEmailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._sender_domain = parseaddr(settings.email_from)[1].rpartition("@")[2]

    async def send(self, email: Email) -> None:
        settings = self._settings
        password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
        recipient = encode_recipient(email.to)
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole exchange.
            async with asyncio.timeout(SMTP_TIMEOUT_S):
                await aiosmtplib.send(
                    self._build_message(email, recipient),
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    local_hostname=self._sender_domain,
                    username=settings.smtp_username,
                    password=password,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # Logged for a refused recipient too, because a denied relay has the same reply codes.
            logger.error("smtp_send_failed", error_type=type(error).__name__)
            if is_permanent_recipient_failure(error, recipient):
                raise EmailRejectedError("SMTP server refused the recipient") from error
            raise EmailUnavailableError("SMTP server did not accept the message") from error

    def _build_message(self, email: Email, recipient: str) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.email_from
        message["To"] = recipient
        message["Subject"] = email.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._sender_domain)
        message.set_content(email.body)
        return message

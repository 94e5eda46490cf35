import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib
import structlog

from byway.auth.errors import EmailRejectedError, EmailUnavailableError
from byway.ports import Email
from byway.settings import Settings

# Below the app's 10 s request timeout, so that the rider sees the cause.
SMTP_TIMEOUT_S = 7
MIN_PERMANENT_FAILURE_CODE = 500

logger = structlog.get_logger()


def is_permanent_recipient_failure(error: Exception) -> bool:
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and all(
        recipient.code >= MIN_PERMANENT_FAILURE_CODE for recipient in error.recipients
    )


class SmtpEmailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._sender_domain = parseaddr(settings.email_from)[1].rpartition("@")[2]

    async def send(self, email: Email) -> None:
        settings = self._settings
        password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole exchange.
            async with asyncio.timeout(SMTP_TIMEOUT_S):
                await aiosmtplib.send(
                    self._build_message(email),
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    local_hostname=self._sender_domain,
                    username=settings.smtp_username,
                    password=password,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            if is_permanent_recipient_failure(error):
                raise EmailRejectedError("SMTP server refused the recipient") from error
            logger.error("smtp_send_failed", error_type=type(error).__name__)
            raise EmailUnavailableError("SMTP server did not accept the message") from error

    def _build_message(self, email: Email) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.email_from
        message["To"] = email.to
        message["Subject"] = email.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._sender_domain)
        message.set_content(email.body)
        return message

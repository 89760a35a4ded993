"""One-time sign-in codes."""

import hmac
import secrets
from contextlib import suppress
from datetime import datetime, timedelta

from sqlmodel import Session, delete

from tallyport.auth.allowlist import is_allowlisted
from tallyport.auth.errors import InvalidCodeError
from tallyport.auth.schemas import CODE_LENGTH, CodeCredentials, CodeRequest
from tallyport.enums import Language, MemberStatus
from tallyport.mail import MailError, MailSender, MailTemplate
from tallyport.members.memberships import get_membership_statuses
from tallyport.models.accounts import OneTimeCode
from tallyport.rate_limits import RateLimit
from tallyport.settings import ApiSettings

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5
CODE_REQUEST_LIMIT = RateLimit("code_requests", max_count=5, window=timedelta(hours=1))

CODE_TEMPLATES = {
    Language.ENGLISH: MailTemplate(
        subject="Your Tallyport sign-in code",
        body=(
            "Your Tallyport sign-in code is:\n\n{code}\n\n"
            "It works once and expires in {minutes} minutes. Do not share it.\n"
            "If you did not ask for it, you can ignore this message.\n"
        ),
    ),
    Language.CHINESE: MailTemplate(
        subject="Tallyport 登录验证码",
        body=(
            "您的 Tallyport 登录验证码为：\n\n{code}\n\n"
            "验证码 {minutes} 分钟内有效，仅可使用一次。\n"
            "请勿告知他人。如非本人操作，请忽略本邮件。\n"
        ),
    ),
}


def issue_code(session: Session, *, email: str, settings: ApiSettings, now: datetime) -> str | None:
    """Store and return a new code, or return None if `email` may not sign in."""
    CODE_REQUEST_LIMIT.consume_quota(session, subject=email, now=now)
    current_statuses = get_membership_statuses(session, email=email) - {MemberStatus.REMOVED}
    if not current_statuses and not is_allowlisted(email, settings=settings):
        return None
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    code_hash = _hash_code(code, email=email, settings=settings)
    expires_at = now + timedelta(minutes=CODE_LIFETIME_MINUTES)
    session.exec(delete(OneTimeCode).filter_by(email=email))
    session.add(OneTimeCode(email=email, code_hash=code_hash, expires_at=expires_at))
    return code


def mail_code(code: str, *, request: CodeRequest, mail_sender: MailSender) -> None:
    template = CODE_TEMPLATES[request.language]
    body = template.body.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    # The response has already been sent, and the sender logs its own failures.
    with suppress(MailError):
        mail_sender.send_mail(recipient=request.email, subject=template.subject, body=body)


def consume_code(
    session: Session, *, credentials: CodeCredentials, settings: ApiSettings, now: datetime
) -> None:
    """Delete the code if it is valid; otherwise count the attempt and raise."""
    stored = session.get(OneTimeCode, credentials.email, with_for_update=True)
    if stored and stored.expires_at > now and stored.failed_attempt_count < MAX_CODE_ATTEMPTS:
        code_hash = _hash_code(credentials.code, email=credentials.email, settings=settings)
        if hmac.compare_digest(code_hash, stored.code_hash):
            session.delete(stored)
            return
        stored.failed_attempt_count += 1
    raise InvalidCodeError(f"code is wrong, expired, used, or past {MAX_CODE_ATTEMPTS} attempts")


def _hash_code(code: str, *, email: str, settings: ApiSettings) -> str:
    """Return a keyed hash: an unkeyed hash of six digits could be reversed by enumeration."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()

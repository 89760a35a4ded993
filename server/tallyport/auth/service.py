"""Signing in, staying signed in and changing the password."""

from datetime import datetime, timedelta

from sqlmodel import Session, select

from tallyport.auth.allowlist import is_allowlisted
from tallyport.auth.codes import consume_code
from tallyport.auth.errors import (
    InvalidCredentialsError,
    MembershipRemovedError,
    VerificationRequiredError,
    WrongCurrentPasswordError,
)
from tallyport.auth.login_sessions import (
    create_login_session,
    renew_login_session,
    revoke_all_login_sessions,
)
from tallyport.auth.passwords import hash_password, verify_password
from tallyport.auth.schemas import CodeCredentials, PasswordChange, PasswordCredentials, Profile
from tallyport.enums import MemberStatus
from tallyport.members.memberships import (
    activate_invitations,
    get_membership_statuses,
    list_user_zones,
)
from tallyport.models.accounts import LoginSession, User
from tallyport.settings import ApiSettings

CODE_VERIFICATION_LIFETIME = timedelta(minutes=10)


def sign_in_with_password(
    session: Session, *, credentials: PasswordCredentials, settings: ApiSettings, now: datetime
) -> LoginSession:
    user = _lock_user(session, email=credentials.email)
    is_correct = verify_password(
        session,
        email=credentials.email,
        password=credentials.password,
        password_hash=user.password_hash if user else None,
        now=now,
    )
    if user is None or not is_correct:
        raise InvalidCredentialsError("email or password is wrong")
    _authorize_sign_in(session, user=user, settings=settings)
    return create_login_session(session, user_id=user.id, now=now)


def sign_in_with_code(
    session: Session, *, credentials: CodeCredentials, settings: ApiSettings, now: datetime
) -> LoginSession:
    consume_code(session, credentials=credentials, settings=settings, now=now)
    user = _lock_user(session, email=credentials.email)
    if user is None:
        user = User(email=credentials.email, created_at=now)
        session.add(user)
    _authorize_sign_in(session, user=user, settings=settings)
    return create_login_session(session, user_id=user.id, now=now, code_verified_at=now)


def sign_in_with_refresh_token(
    session: Session, *, refresh_token: str, secret: str, now: datetime
) -> LoginSession:
    login_session = renew_login_session(
        session, refresh_token=refresh_token, secret=secret, now=now
    )
    user = session.get_one(User, login_session.user_id)
    activate_invitations(session, user=user)
    _check_not_removed(session, user=user)
    return login_session


def change_password(
    session: Session,
    *,
    user: User,
    change: PasswordChange,
    code_verified_at: datetime | None,
    now: datetime,
) -> LoginSession:
    """Set the password, and replace all of the user's login sessions with a new one."""
    _lock_user(session, email=user.email)
    if change.current_password:
        _check_current_password(session, user=user, password=change.current_password, now=now)
    elif code_verified_at is None or now - code_verified_at > CODE_VERIFICATION_LIFETIME:
        raise VerificationRequiredError(
            f"currentPassword or a code verified within {CODE_VERIFICATION_LIFETIME} is required"
        )
    user.password_hash = hash_password(change.new_password)
    revoke_all_login_sessions(session, user_id=user.id)
    return create_login_session(session, user_id=user.id, now=now)


def get_profile(session: Session, *, user: User, settings: ApiSettings) -> Profile:
    return Profile(
        id=user.id,
        email=user.email,
        has_password=user.password_hash is not None,
        can_create_zone=is_allowlisted(user.email, settings=settings),
        zones=list_user_zones(session, user_id=user.id),
    )


def _lock_user(session: Session, *, email: str) -> User | None:
    """Return the locked user, so that no sign-in overlaps a password change and outlives it."""
    query = select(User).where(User.email == email).with_for_update(key_share=True)
    return session.exec(query.execution_options(populate_existing=True)).first()


def _authorize_sign_in(session: Session, *, user: User, settings: ApiSettings) -> None:
    """Activate invitations, and refuse a removed member unless they may create a zone."""
    activate_invitations(session, user=user)
    if not is_allowlisted(user.email, settings=settings):
        _check_not_removed(session, user=user)


def _check_not_removed(session: Session, *, user: User) -> None:
    if get_membership_statuses(session, email=user.email) == {MemberStatus.REMOVED}:
        raise MembershipRemovedError("The user has a removed membership and no active one")


def _check_current_password(session: Session, *, user: User, password: str, now: datetime) -> None:
    if not verify_password(
        session, email=user.email, password=password, password_hash=user.password_hash, now=now
    ):
        raise WrongCurrentPasswordError("currentPassword is wrong")

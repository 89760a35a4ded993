from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Depends

from tallyport.auth import codes, service
from tallyport.auth.login_sessions import issue_tokens, revoke_login_session
from tallyport.auth.schemas import (
    CodeCredentials,
    CodeRequest,
    PasswordChange,
    PasswordCredentials,
    Profile,
    RefreshCredentials,
    Tokens,
)
from tallyport.dependencies import (
    CurrentClaims,
    CurrentTime,
    CurrentUser,
    DatabaseSession,
    Services,
    SigningSecret,
)

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
def sign_in_with_password(
    credentials: PasswordCredentials,
    session: DatabaseSession,
    services: Services,
    secret: SigningSecret,
    now: CurrentTime,
) -> Tokens:
    """Sign in with an e-mail address and a password."""
    login_session = service.sign_in_with_password(
        session, credentials=credentials, settings=services.settings, now=now
    )
    return issue_tokens(login_session, secret=secret, now=now)


def check_mail_connection(services: Services) -> None:
    """Runs before the transaction begins, so a stalled SMTP server holds no database connection."""
    services.mail_sender.check_connection()


# The SMTP connection is checked for every address and the code is mailed after the response.
# An outage is thus reported, but no delivery error or delay reveals who has access.
@router.post(
    "/code/request",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[Depends(check_mail_connection)],
)
def request_code(
    request: CodeRequest,
    session: DatabaseSession,
    services: Services,
    now: CurrentTime,
    tasks: BackgroundTasks,
) -> None:
    """Mail a one-time code if the address may sign in. The response is the same either way."""
    code = codes.issue_code(session, email=request.email, settings=services.settings, now=now)
    if code:
        tasks.add_task(codes.mail_code, code, request=request, mail_sender=services.mail_sender)


@router.post("/code/verify")
def sign_in_with_code(
    credentials: CodeCredentials,
    session: DatabaseSession,
    services: Services,
    secret: SigningSecret,
    now: CurrentTime,
) -> Tokens:
    """Sign in with a one-time code, and create the account if it is new."""
    login_session = service.sign_in_with_code(
        session, credentials=credentials, settings=services.settings, now=now
    )
    return issue_tokens(login_session, secret=secret, now=now)


@router.post("/refresh")
def refresh_tokens(
    credentials: RefreshCredentials,
    session: DatabaseSession,
    secret: SigningSecret,
    now: CurrentTime,
) -> Tokens:
    """Issue new tokens. A removed member without another zone gets 403."""
    login_session = service.sign_in_with_refresh_token(
        session, refresh_token=credentials.refresh_token, secret=secret, now=now
    )
    return issue_tokens(login_session, secret=secret, now=now)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(
    credentials: RefreshCredentials,
    session: DatabaseSession,
    secret: SigningSecret,
    now: CurrentTime,
) -> None:
    """Revoke every refresh token of this sign-in."""
    revoke_login_session(session, refresh_token=credentials.refresh_token, secret=secret, now=now)


@router.get("/me")
def get_profile(user: CurrentUser, session: DatabaseSession, services: Services) -> Profile:
    """Return the user's account and zones."""
    return service.get_profile(session, user=user, settings=services.settings)


@router.put("/password")
def change_password(
    user: CurrentUser,
    claims: CurrentClaims,
    change: PasswordChange,
    session: DatabaseSession,
    secret: SigningSecret,
    now: CurrentTime,
) -> Tokens:
    """Set or change the password. The returned tokens replace all earlier refresh tokens."""
    login_session = service.change_password(
        session, user=user, change=change, code_verified_at=claims.code_verified_at, now=now
    )
    return issue_tokens(login_session, secret=secret, now=now)

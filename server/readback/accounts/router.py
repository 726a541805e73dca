from http import HTTPStatus

from fastapi import APIRouter, Request

from readback.accounts import codes, service, sessions
from readback.accounts.attempt_limits import TooManyAttemptsError
from readback.accounts.dependencies import CurrentUserDep, UserSessionDep
from readback.accounts.mailer import Mailer, MailUnavailableError
from readback.accounts.schemas import (
    CodeRequest,
    CodeSent,
    PushTokenRequest,
    SignedIn,
    UserOut,
    UserUpdate,
    VerifyRequest,
)
from readback.database import SessionFactory, get_current_time, run_transaction
from readback.dependencies import SessionDep, SettingsDep
from readback.errors import describe_errors
from readback.settings import ApiSettings

RESEND_DELAY_SECONDS = 30

router = APIRouter(tags=["accounts"])


def identify_client(request: Request, settings: ApiSettings, email: str) -> codes.SignInClient:
    return codes.SignInClient(
        email, request.client.host if settings.has_ip_limits and request.client else None
    )


@router.post("/auth/code", responses=describe_errors(TooManyAttemptsError, MailUnavailableError))
async def send_code(body: CodeRequest, request: Request, settings: SettingsDep) -> CodeSent:
    # The route opens its own transactions, so that it holds no connection while it waits for SMTP.
    session_factory: SessionFactory = request.app.state.session_factory
    mailer: Mailer = request.app.state.mailer
    client = identify_client(request, settings, body.email)
    issued_code = await run_transaction(session_factory, codes.issue_code, client)
    try:
        await mailer.send_code(body.email, issued_code.code)
    except MailUnavailableError:
        await run_transaction(session_factory, codes.refund_unsent_code, issued_code)
        raise
    return CodeSent(resend_after_seconds=RESEND_DELAY_SECONDS)


@router.post("/auth/verify", responses=describe_errors(codes.InvalidCodeError, TooManyAttemptsError))
def verify_code(
    body: VerifyRequest, request: Request, session: SessionDep, settings: SettingsDep
) -> SignedIn:
    if not codes.consume_code(session, identify_client(request, settings, body.email), body.code):
        # The wrong attempt must count although the request fails.
        session.commit()
        raise codes.InvalidCodeError("Code invalid or expired")
    user = service.get_or_create_user(session, body.email)
    token = sessions.start_session(session, user, settings.session_secret)
    return SignedIn(token=token, user=UserOut.model_validate(user))


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(user_session: UserSessionDep, session: SessionDep) -> None:
    sessions.end_session(session, user_session)


@router.get("/me")
async def get_user(user: CurrentUserDep) -> UserOut:
    return UserOut.model_validate(user)


@router.patch("/me")
def update_user(body: UserUpdate, user: CurrentUserDep) -> UserOut:
    if body.notify_revisions is not None:
        user.notify_revisions = body.notify_revisions
    if body.scopes is not None:
        user.scopes = list(dict.fromkeys(body.scopes))
    return UserOut.model_validate(user)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_user(user: CurrentUserDep, session: SessionDep) -> None:
    service.delete_user(session, user)


@router.post("/me/disclaimer")
def accept_disclaimer(user: CurrentUserDep) -> UserOut:
    user.disclaimer_accepted_at = user.disclaimer_accepted_at or get_current_time()
    return UserOut.model_validate(user)


@router.post("/me/push-token", status_code=HTTPStatus.NO_CONTENT)
def register_push_token(body: PushTokenRequest, user_session: UserSessionDep, session: SessionDep) -> None:
    sessions.register_push_token(session, user_session, body.token)

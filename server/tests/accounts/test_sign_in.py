from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from readback.accounts.models import SignInAttempt, SignInCode
from readback.accounts.schemas import CodeRequest, VerifyRequest
from readback.database import get_current_time

EMAIL = "pilot@example.org"
WRONG_CODE = "wrong"
MAX_WRONG_CODE_COUNT = 5
MAX_SENT_CODE_COUNT = 5


def request_code(client, email=EMAIL):
    client.post("/auth/code", json={"email": email}).raise_for_status()
    return client.get("/dev/outbox", params={"email": email}).json()["code"]


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def exhaust_wrong_codes(client):
    for _ in range(MAX_WRONG_CODE_COUNT):
        verify_code(client, WRONG_CODE)


def test_valid_code_returns_a_working_token(anonymous_client):
    token = verify_code(anonymous_client, request_code(anonymous_client)).json()["token"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


def test_wrong_code_returns_401(anonymous_client):
    request_code(anonymous_client)

    response = verify_code(anonymous_client, WRONG_CODE)

    assert (response.status_code, response.json()["message"]) == (401, "Code invalid or expired")


def test_code_works_once(anonymous_client):
    code = request_code(anonymous_client)
    verify_code(anonymous_client, code)

    assert verify_code(anonymous_client, code).status_code == 401


def test_expired_code_returns_401(anonymous_client, session):
    code = request_code(anonymous_client)
    session.execute(update(SignInCode).values(expires_at=get_current_time()))
    session.commit()

    assert verify_code(anonymous_client, code).status_code == 401


def test_code_is_stored_as_a_hash(anonymous_client, session):
    request_code(anonymous_client)

    assert session.scalar(select(SignInCode.code_hash)).startswith("$pbkdf2-sha256$")


@pytest.mark.parametrize("separator", [" ", "\u00a0"])
def test_code_with_a_space_is_accepted(anonymous_client, separator):
    code = request_code(anonymous_client)

    assert verify_code(anonymous_client, code[:3] + separator + code[3:]).status_code == 200


def test_capitals_and_spaces_name_the_same_account(anonymous_client):
    first = verify_code(anonymous_client, request_code(anonymous_client))
    typed_email = " Pilot@Example.ORG "

    second = verify_code(anonymous_client, request_code(anonymous_client, typed_email), typed_email)

    assert second.json()["user"]["id"] == first.json()["user"]["id"]


@pytest.mark.parametrize("email", ["pilot", "pilot@example.org\r\nBcc: other@example.org", "a\0@example.org"])
def test_invalid_address_returns_422(anonymous_client, email):
    assert anonymous_client.post("/auth/code", json={"email": email}).status_code == 422


def test_wrong_code_limit_survives_a_resend(anonymous_client):
    request_code(anonymous_client)
    exhaust_wrong_codes(anonymous_client)

    response = verify_code(anonymous_client, request_code(anonymous_client))

    assert (response.status_code, response.json()["code"]) == (429, "too_many_attempts")


def test_wrong_code_limit_lifts_after_its_window(anonymous_client, session):
    exhaust_wrong_codes(anonymous_client)
    session.execute(update(SignInAttempt).values(created_at=get_current_time() - timedelta(minutes=16)))
    session.commit()

    assert verify_code(anonymous_client, request_code(anonymous_client)).status_code == 200


def test_parallel_guesses_cannot_exceed_the_limit(anonymous_client):
    request_code(anonymous_client)

    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(lambda _: verify_code(anonymous_client, WRONG_CODE), range(20)))

    assert [response.status_code for response in responses].count(401) == MAX_WRONG_CODE_COUNT


def test_sent_codes_are_limited_per_address(anonymous_client):
    for _ in range(MAX_SENT_CODE_COUNT):
        request_code(anonymous_client)

    assert anonymous_client.post("/auth/code", json={"email": EMAIL}).status_code == 429


def test_wrong_codes_are_limited_per_ip(anonymous_client):
    for index in range(100):
        verify_code(anonymous_client, WRONG_CODE, f"pilot{index}@example.org")

    assert verify_code(anonymous_client, WRONG_CODE).status_code == 429


@pytest.mark.parametrize("typed_code", ["123-456", "\u202a123456\u202c", "123456.", "\uff11\uff12\uff13456"])
def test_pasted_code_is_reduced_to_its_digits(typed_code):
    assert VerifyRequest(email=EMAIL, code=typed_code).code == "123456"


@pytest.mark.parametrize(
    "typed_email", ["\u202apilot@example.org\u200b", "pilot\uff20example.org", "Pilot <pilot@example.org>"]
)
def test_pasted_address_is_reduced_to_the_address(typed_email):
    assert CodeRequest(email=typed_email).email == EMAIL


def test_address_of_a_staging_domain_is_accepted():
    assert CodeRequest(email="pilot@staging.test").email == "pilot@staging.test"

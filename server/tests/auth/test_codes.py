from collections import Counter
from functools import partial

import pytest
from sqlmodel import select

from tallyport.enums import MemberStatus
from tallyport.models.accounts import OneTimeCode, RateLimitEvent
from tests.auth.factories import (
    EMAIL,
    get_profile,
    post_code,
    post_code_request,
    request_code,
    sign_in_with_code,
)
from tests.concurrency import run_concurrently
from tests.factories import create_member


def build_wrong_code(code):
    return "111111" if code == "000000" else "000000"


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def test_verified_code_creates_account(anonymous_client, mail_sender):
    tokens = sign_in_with_code(anonymous_client, mail_sender, " New.User@Example.com ")

    profile = get_profile(anonymous_client, tokens).json()

    assert profile == {
        "id": profile["id"],
        "email": "new.user@example.com",
        "hasPassword": False,
        "canCreateZone": True,
        "zones": [],
    }


def test_code_is_stored_hashed(anonymous_client, mail_sender, session):
    code = request_code(anonymous_client, mail_sender)

    assert code not in session.get(OneTimeCode, EMAIL).code_hash


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_ten_minutes(
    anonymous_client, mail_sender, clock, age_seconds, expected_status
):
    code = request_code(anonymous_client, mail_sender)
    clock.advance_time(seconds=age_seconds)

    assert post_code(anonymous_client, code).status_code == expected_status


def test_reused_code_is_refused(anonymous_client, mail_sender):
    code = request_code(anonymous_client, mail_sender)
    post_code(anonymous_client, code)

    response = post_code(anonymous_client, code)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


def test_concurrent_uses_of_code_succeed_once(anonymous_client, mail_sender):
    code = request_code(anonymous_client, mail_sender)

    responses = run_concurrently(*[partial(post_code, anonymous_client, code)] * 6)

    assert count_statuses(responses) == {200: 1, 401: 5}


def test_code_of_another_address_is_refused(anonymous_client, mail_sender):
    code = request_code(anonymous_client, mail_sender, "other@example.com")

    assert post_code(anonymous_client, code, EMAIL).status_code == 401


def test_new_code_revokes_previous_code(anonymous_client, mail_sender):
    previous_code = request_code(anonymous_client, mail_sender)
    new_code = request_code(anonymous_client, mail_sender)

    assert post_code(anonymous_client, previous_code).status_code == 401
    assert post_code(anonymous_client, new_code).status_code == 200


@pytest.mark.parametrize(("guess_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(anonymous_client, mail_sender, guess_count, expected_status):
    code = request_code(anonymous_client, mail_sender)
    for _ in range(guess_count):
        post_code(anonymous_client, build_wrong_code(code))

    assert post_code(anonymous_client, code).status_code == expected_status


def test_only_five_concurrent_guesses_are_evaluated(anonymous_client, mail_sender, session):
    wrong_code = build_wrong_code(request_code(anonymous_client, mail_sender))

    run_concurrently(*[partial(post_code, anonymous_client, wrong_code)] * 15)

    assert session.get(OneTimeCode, EMAIL).failed_attempt_count == 5


@pytest.mark.parametrize(
    ("allowlist", "expected_mail_count"),
    [
        ("other@example.com, USER@example.com", 1),
        ("@example.com", 1),
        ("@ample.com,@mail.example.com,other@example.com", 0),
        ("", 0),
    ],
)
def test_allowlist_decides_delivery_but_not_response(
    anonymous_client, mail_sender, settings, allowlist, expected_mail_count
):
    settings.signup_allowlist = allowlist

    response = post_code_request(anonymous_client)

    assert (response.status_code, len(mail_sender.outbox)) == (204, expected_mail_count)


def test_only_invited_and_active_members_receive_code(
    anonymous_client, mail_sender, settings, session, zone
):
    settings.signup_allowlist = ""
    statuses = {
        create_member(session, zone, status=status).email: status for status in MemberStatus
    }

    for email in statuses:
        post_code_request(anonymous_client, email)

    assert [statuses[mail.recipient] for mail in mail_sender.outbox] == ["invited", "active"]


@pytest.mark.parametrize("allowlist", ["*", ""])
def test_code_requests_are_limited_for_every_address(anonymous_client, settings, allowlist):
    settings.signup_allowlist = allowlist

    responses = run_concurrently(*[partial(post_code_request, anonymous_client)] * 8)

    assert count_statuses(responses) == {204: 5, 429: 3}


def test_code_request_succeeds_after_reported_delay(anonymous_client, clock):
    for _ in range(5):
        post_code_request(anonymous_client)
        clock.advance_time(minutes=4)
    assert post_code_request(anonymous_client).json()["details"] == {"retryAfterMinutes": 40}

    clock.advance_time(minutes=40)

    assert post_code_request(anonymous_client).status_code == 204


def test_expired_rate_limit_events_are_deleted(anonymous_client, clock, session):
    post_code_request(anonymous_client, "other@example.com")
    clock.advance_time(hours=1)

    post_code_request(anonymous_client)

    assert session.exec(select(RateLimitEvent.key)).all() == [f"code_requests:{EMAIL}"]


@pytest.mark.parametrize(
    ("email", "expected_status"),
    [("user@zone.local", 204), ("user", 422), ("a@example.com\r\nBcc: b@example.com", 422)],
)
def test_code_request_validates_address(anonymous_client, email, expected_status):
    assert post_code_request(anonymous_client, email).status_code == expected_status

from functools import partial

import pytest

from tallyport.enums import MemberStatus
from tests.auth.factories import (
    PASSWORD,
    get_profile,
    post_login,
    post_refresh,
    put_password,
    sign_in_with_code,
)
from tests.concurrency import run_concurrently
from tests.factories import create_member, create_user

NEW_PASSWORD = "a different password"


def test_login_error_does_not_reveal_account(anonymous_client, user, session):
    user_without_password = create_user(session)

    responses = [
        post_login(anonymous_client, email, "wrong password")
        for email in (user.email, user_without_password.email, "unknown@example.com")
    ]

    assert responses[0].json()["code"] == "invalid_credentials"
    assert {(response.status_code, response.text) for response in responses} == {
        (401, responses[0].text)
    }


def test_only_ten_concurrent_guesses_are_evaluated(anonymous_client, user):
    responses = run_concurrently(*[partial(post_login, anonymous_client, password="wrong")] * 14)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 4


def test_login_limit_lasts_fifteen_minutes(anonymous_client, user, clock):
    for _ in range(10):
        post_login(anonymous_client, password="wrong")
    assert post_login(anonymous_client).status_code == 429

    clock.advance_time(minutes=15)

    assert post_login(anonymous_client).status_code == 200


def test_successful_logins_are_not_limited(anonymous_client, user):
    assert {post_login(anonymous_client).status_code for _ in range(11)} == {200}


def test_login_activates_invitation(anonymous_client, client, user):
    client.post("/members", json={"email": user.email, "role": "government"})

    tokens = post_login(anonymous_client).json()

    zones = get_profile(anonymous_client, tokens).json()["zones"]
    assert [zone["role"] for zone in zones] == ["government"]


@pytest.mark.parametrize(("allowlist", "expected_status"), [("", 403), ("*", 200)])
def test_removed_member_signs_in_only_if_allowlisted(
    anonymous_client, session, settings, zone, user, allowlist, expected_status
):
    settings.signup_allowlist = allowlist
    create_member(session, zone, user=user, status=MemberStatus.REMOVED)

    assert post_login(anonymous_client).status_code == expected_status


def test_current_password_authorizes_change(anonymous_client, tokens):
    put_password(anonymous_client, tokens, currentPassword=PASSWORD, newPassword=NEW_PASSWORD)

    assert post_login(anonymous_client, password=PASSWORD).status_code == 401
    assert post_login(anonymous_client, password=NEW_PASSWORD).status_code == 200


def test_wrong_current_passwords_count_toward_limit(anonymous_client, tokens):
    change = {"currentPassword": "wrong", "newPassword": NEW_PASSWORD}

    codes = [put_password(anonymous_client, tokens, **change).json()["code"] for _ in range(11)]

    assert codes == ["wrong_current_password"] * 10 + ["rate_limited"]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(10, 200), (11, 422)])
def test_code_authorizes_change_for_ten_minutes(
    anonymous_client, mail_sender, clock, age_minutes, expected_status
):
    tokens = sign_in_with_code(anonymous_client, mail_sender)
    clock.advance_time(minutes=age_minutes)
    refreshed_tokens = post_refresh(anonymous_client, tokens).json()

    response = put_password(anonymous_client, refreshed_tokens, newPassword=NEW_PASSWORD)

    assert response.status_code == expected_status


def test_code_on_another_device_does_not_authorize_change(anonymous_client, mail_sender, tokens):
    sign_in_with_code(anonymous_client, mail_sender)

    response = put_password(anonymous_client, tokens, newPassword=NEW_PASSWORD)

    assert response.json()["code"] == "verification_required"


def test_password_change_replaces_all_refresh_tokens(anonymous_client, tokens):
    other_device_tokens = post_login(anonymous_client).json()

    new_tokens = put_password(
        anonymous_client, tokens, currentPassword=PASSWORD, newPassword=NEW_PASSWORD
    ).json()

    assert post_refresh(anonymous_client, tokens).status_code == 401
    assert post_refresh(anonymous_client, other_device_tokens).status_code == 401
    assert post_refresh(anonymous_client, new_tokens).status_code == 200


def test_password_change_revokes_concurrent_logins(anonymous_client, tokens):
    change = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}

    responses = run_concurrently(
        partial(put_password, anonymous_client, tokens, **change),
        *[partial(post_login, anonymous_client)] * 6,
    )

    issued_tokens = [response.json() for response in responses if response.is_success]
    valid_tokens = [
        item for item in issued_tokens if post_refresh(anonymous_client, item).is_success
    ]
    assert valid_tokens == [responses[0].json()]


def test_password_of_ninety_bytes_is_not_truncated(anonymous_client, tokens):
    put_password(anonymous_client, tokens, currentPassword=PASSWORD, newPassword="密" * 30)

    assert post_login(anonymous_client, password="密" * 29 + "码").status_code == 401
    assert post_login(anonymous_client, password="密" * 30).status_code == 200


@pytest.mark.parametrize("password", ["1234567", "x" * 129, "password\x00"])
def test_invalid_new_password_is_refused(anonymous_client, tokens, password):
    response = put_password(
        anonymous_client, tokens, currentPassword=PASSWORD, newPassword=password
    )

    assert list(response.json()["details"]["fields"]) == ["body.newPassword"]

import pytest

from tallyport.enums import MemberStatus
from tallyport.tokens import create_access_token
from tests.auth.factories import get_profile, post_login, post_refresh
from tests.factories import create_member


def post_logout(client, tokens):
    return client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 401)])
def test_access_token_lasts_fifteen_minutes(
    anonymous_client, tokens, clock, age_minutes, expected_status
):
    clock.advance_time(minutes=age_minutes)

    assert get_profile(anonymous_client, tokens).status_code == expected_status


def test_each_refresh_token_lasts_thirty_days(anonymous_client, tokens, clock):
    clock.advance_time(days=29)
    refreshed_tokens = post_refresh(anonymous_client, tokens).json()
    clock.advance_time(days=1)

    assert post_refresh(anonymous_client, tokens).status_code == 401
    assert post_refresh(anonymous_client, refreshed_tokens).status_code == 200


def test_refresh_can_be_repeated_after_lost_response(anonymous_client, tokens, clock):
    post_refresh(anonymous_client, tokens)
    clock.advance_time(days=3)

    refreshed_tokens = post_refresh(anonymous_client, tokens).json()

    assert get_profile(anonymous_client, refreshed_tokens).status_code == 200


def test_refresh_token_is_refused_as_access_token(anonymous_client, tokens):
    assert get_profile(anonymous_client, {"accessToken": tokens["refreshToken"]}).status_code == 401


def test_access_token_is_refused_as_refresh_token(anonymous_client, tokens):
    response = post_refresh(anonymous_client, {"refreshToken": tokens["accessToken"]})

    assert response.status_code == 401


def test_token_signed_with_another_secret_is_refused(anonymous_client, user, clock):
    token = create_access_token(user_id=user.id, secret="x" * 32, now=clock())

    assert get_profile(anonymous_client, {"accessToken": token}).status_code == 401


def test_logout_revokes_every_refresh_token_of_device(anonymous_client, tokens):
    refreshed_tokens = post_refresh(anonymous_client, tokens).json()

    post_logout(anonymous_client, refreshed_tokens)

    assert post_refresh(anonymous_client, tokens).status_code == 401
    assert post_refresh(anonymous_client, refreshed_tokens).status_code == 401


def test_logout_keeps_other_devices_signed_in(anonymous_client, tokens):
    post_logout(anonymous_client, post_login(anonymous_client).json())

    assert post_refresh(anonymous_client, tokens).status_code == 200


def test_logout_accepts_expired_token(anonymous_client, tokens, clock):
    clock.advance_time(days=31)

    assert post_logout(anonymous_client, tokens).status_code == 204


def test_refresh_refuses_removed_member(anonymous_client, session, zone, user, tokens):
    create_member(session, zone, user=user, status=MemberStatus.REMOVED)

    assert post_refresh(anonymous_client, tokens).status_code == 403


@pytest.mark.parametrize("other_status", [MemberStatus.ACTIVE, MemberStatus.INVITED])
def test_removed_member_keeps_other_zone(
    anonymous_client, session, zone, other_zone, user, tokens, other_status
):
    create_member(session, zone, user=user, status=MemberStatus.REMOVED)
    create_member(session, other_zone, user=user, status=other_status)

    refreshed_tokens = post_refresh(anonymous_client, tokens).json()

    zones = get_profile(anonymous_client, refreshed_tokens).json()["zones"]
    assert [zone["name"] for zone in zones] == ["Other Zone"]

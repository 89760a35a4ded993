from functools import partial

import pytest
from sqlmodel import select

from tallyport.enums import MemberStatus, Role
from tallyport.members.invitations import INVITER_LIMIT
from tallyport.models.zones import Member
from tests.concurrency import run_concurrently
from tests.factories import create_member
from tests.members.factories import post_invitation


def demote_member(client, member):
    return client.patch(f"/members/{member.id}", json={"role": "operator"})


def remove_member(client, member):
    return client.delete(f"/members/{member.id}")


def resend_invitation(client, member):
    return client.post(f"/members/{member.id}/resend")


def list_roles_and_statuses(client):
    return [(item["role"], item["status"]) for item in client.get("/members").json()["items"]]


def test_list_orders_own_members_by_status(client, session, zone, other_zone):
    create_member(session, other_zone)
    create_member(session, zone, role=Role.GOVERNMENT, status=MemberStatus.REMOVED)
    post_invitation(client)

    assert list_roles_and_statuses(client) == [
        ("steward", "active"),
        ("operator", "invited"),
        ("government", "removed"),
    ]


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        ("en", '"Test Zone" on Tallyport. Your role: operator'),
        ("zh", "“Test Zone”，您的角色为运营分析员"),
    ],
)
def test_invitation_names_zone_and_role(client, mail_sender, language, expected_text):
    post_invitation(client, language=language)

    assert expected_text in mail_sender.outbox[0].body


def test_inviting_existing_member_changes_nothing(client):
    response = post_invitation(client, email=client.member.email.upper())

    assert (response.status_code, response.json()["code"]) == (409, "member_exists")
    assert list_roles_and_statuses(client) == [("steward", "active")]


def test_concurrent_invitations_add_one_member(client, create_client, zone):
    responses = run_concurrently(
        partial(post_invitation, client), partial(post_invitation, create_client(zone))
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_removed_member_can_be_invited_with_new_role(client, session, zone):
    member = create_member(session, zone, status=MemberStatus.REMOVED)

    post_invitation(client, email=member.email)

    assert list_roles_and_statuses(client) == [("steward", "active"), ("operator", "invited")]


def test_invitation_is_mailed_at_most_five_times_an_hour(client, session, zone, mail_sender):
    member = create_member(session, zone, status=MemberStatus.INVITED)

    statuses = [resend_invitation(client, member).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]
    assert [mail.recipient for mail in mail_sender.outbox] == [member.email] * 5


def test_steward_sends_at_most_fifty_invitations_an_hour(client, session, clock):
    for _ in range(49):
        INVITER_LIMIT.consume_quota(session, subject=client.member.email, now=clock())
    session.commit()

    responses = [post_invitation(client, email=f"{name}@example.com") for name in "ab"]

    assert [response.status_code for response in responses] == [201, 429]


def test_resend_refuses_active_member(client):
    assert resend_invitation(client, client.member).json()["code"] == "invitation_not_pending"


@pytest.mark.parametrize("change_member", [demote_member, remove_member])
def test_change_applies_to_next_request(client, create_client, zone, change_member):
    other_client = create_client(zone)

    change_member(client, other_client.member)

    assert other_client.get("/members").status_code == 403


@pytest.mark.parametrize("change_member", [demote_member, remove_member])
def test_last_active_steward_is_kept(client, change_member):
    post_invitation(client, role="steward")

    response = change_member(client, client.member)

    assert (response.status_code, response.json()["code"]) == (409, "last_steward")


@pytest.mark.parametrize("change_member", [demote_member, remove_member])
def test_stewards_changing_each_other_concurrently_leave_one(
    client, create_client, session, zone, change_member
):
    other_client = create_client(zone)

    responses = run_concurrently(
        partial(change_member, client, other_client.member),
        partial(change_member, other_client, client.member),
    )

    stewards = session.exec(select(Member).filter_by(role="steward", status="active")).all()
    assert len(stewards) == 1
    assert sorted(response.is_success for response in responses) == [False, True]


@pytest.mark.parametrize("send_request", [demote_member, remove_member, resend_invitation])
def test_member_of_another_zone_is_not_found(client, session, other_zone, send_request):
    member = create_member(session, other_zone, status=MemberStatus.INVITED)

    assert send_request(client, member).status_code == 404

import logging

from tests.auth.factories import (
    EMAIL,
    PASSWORD,
    extract_code,
    get_profile,
    post_code,
    post_code_request,
    post_login,
    post_refresh,
    put_password,
)
from tests.imports.factories import build_trade_csv, import_file
from tests.imports.queries import get_history_total
from tests.members.factories import INVITED_EMAIL, post_invitation


def test_invited_user_has_access_from_sign_in_until_removal(client, anonymous_client, smtp_server):
    member_id = post_invitation(client).json()["id"]
    recipient = smtp_server.messages[0]["To"]
    post_code_request(anonymous_client, recipient)
    code = extract_code(smtp_server.messages[1].get_content())
    tokens = post_code(anonymous_client, code, recipient).json()

    (user_zone,) = get_profile(anonymous_client, tokens).json()["zones"]
    assert (user_zone["name"], user_zone["role"]) == ("Test Zone", "operator")

    client.delete(f"/members/{member_id}")

    response = post_refresh(anonymous_client, tokens)
    assert (response.status_code, response.json()["code"]) == (403, "membership_removed")


def test_code_mail_is_written_in_requested_language(anonymous_client, smtp_server):
    post_code_request(anonymous_client, language="zh")

    (message,) = smtp_server.messages
    assert message["Subject"] == "Tallyport 登录验证码"
    assert "10 分钟内有效" in message.get_content()


def test_smtp_outage_gives_same_error_for_every_address(anonymous_client, smtp_server):
    smtp_server.stop()

    known = post_code_request(anonymous_client, EMAIL)
    unknown = post_code_request(anonymous_client, "unknown@example.com")

    assert (known.status_code, known.json()["code"]) == (503, "mail_unavailable")
    assert (unknown.status_code, unknown.json()) == (503, known.json())


def test_rejected_smtp_credentials_fail_code_request(anonymous_client, smtp_server):
    smtp_server.password = "another password"

    assert post_code_request(anonymous_client).json()["code"] == "mail_unavailable"


def test_smtp_outage_keeps_earlier_code_valid(anonymous_client, smtp_server):
    post_code_request(anonymous_client)
    code = extract_code(smtp_server.messages[0].get_content())
    smtp_server.stop()

    post_code_request(anonymous_client)

    assert post_code(anonymous_client, code).status_code == 200


def test_refused_recipient_does_not_change_code_response(anonymous_client, smtp_server):
    smtp_server.refused_recipients.add(EMAIL)

    assert post_code_request(anonymous_client).status_code == 204


def test_smtp_outage_rolls_back_invitation(client, smtp_server):
    smtp_server.stop()

    response = post_invitation(client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")
    assert client.get("/members").json()["totalCount"] == 1


def test_import_and_read_work_during_smtp_outage(client, smtp_server):
    smtp_server.stop()

    import_file(client, build_trade_csv())

    assert get_history_total(client) == 100


def test_invitation_reports_refused_recipient(client, smtp_server):
    smtp_server.refused_recipients.add(INVITED_EMAIL)

    response = post_invitation(client)

    assert (response.status_code, response.json()["code"]) == (422, "mail_recipient_refused")


def test_logs_contain_no_code_password_or_token(anonymous_client, smtp_server, caplog):
    caplog.set_level(logging.ERROR, logger="mail.log")  # The SMTP server's own logger.
    caplog.set_level(logging.DEBUG)

    post_code_request(anonymous_client)
    code = extract_code(smtp_server.messages[0].get_content())
    tokens = post_code(anonymous_client, code).json()
    post_refresh(anonymous_client, tokens)
    put_password(anonymous_client, tokens, newPassword=PASSWORD)
    post_login(anonymous_client, password=f"{PASSWORD}!")
    smtp_server.stop()
    post_code_request(anonymous_client)

    secrets = [code, PASSWORD, *tokens.values(), smtp_server.password, "p%40ss"]
    assert "SMTP request" in caplog.text
    assert [secret for secret in secrets if secret in caplog.text] == []

"""Requests and rows that the account tests start from."""

import re

from tallyport.auth.passwords import hash_password
from tests.factories import create_user, save_row

EMAIL = "user@example.com"
PASSWORD = "correct horse battery"


def create_password_user(session, email=EMAIL):
    user = create_user(session, email)
    user.password_hash = hash_password(PASSWORD)
    return save_row(session, user)


def extract_code(text):
    (code,) = re.findall(r"\d{6}", text)
    return code


def post_code_request(client, email=EMAIL, **fields):
    return client.post("/auth/code/request", json={"email": email} | fields)


def request_code(client, mail_sender, email=EMAIL):
    post_code_request(client, email).raise_for_status()
    return extract_code(mail_sender.outbox[-1].body)


def post_code(client, code, email=EMAIL):
    return client.post("/auth/code/verify", json={"email": email, "code": code})


def sign_in_with_code(client, mail_sender, email=EMAIL):
    code = request_code(client, mail_sender, email)
    return post_code(client, code, email).raise_for_status().json()


def post_login(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def post_refresh(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def build_headers(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}


def get_profile(client, tokens):
    return client.get("/auth/me", headers=build_headers(tokens))


def put_password(client, tokens, **body):
    return client.put("/auth/password", json=body, headers=build_headers(tokens))

INVITED_EMAIL = "invited@example.com"


def post_invitation(client, **overrides):
    return client.post("/members", json={"email": INVITED_EMAIL, "role": "operator"} | overrides)

POLICY_CONTENT = {
    "title": "Notice",
    "issuer": "Ministry of Finance",
    "level": "national",
    "issuedOn": "2025-03-01",
    "body": "Text.",
}


def add_policy(client, **overrides):
    return client.post("/policies", json=POLICY_CONTENT | overrides).raise_for_status().json()


def search_policies(client, **parameters):
    return client.get("/policies", params=parameters).json()


def search_titles(client, **parameters):
    return [item["title"] for item in search_policies(client, **parameters)["items"]]

from tallyport.body_limit import MAX_BODY_BYTES


def test_unknown_route_uses_error_format(anonymous_client):
    response = anonymous_client.get("/missing")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "Not Found", "details": {}}


def test_validation_error_names_field(anonymous_client):
    response = anonymous_client.post("/auth/login", json={"password": "a-password"})

    assert response.status_code == 422
    assert "body.email" in response.json()["details"]["fields"]


def test_validation_error_omits_submitted_values(anonymous_client):
    response = anonymous_client.post("/auth/login", json={"password": "a-password"})

    assert "a-password" not in response.text


def test_declared_size_over_limit_is_refused_before_the_body_is_read(anonymous_client):
    headers = {"Content-Length": str(MAX_BODY_BYTES + 1)}

    response = anonymous_client.post("/auth/login", content=b"{}", headers=headers)

    assert response.status_code == 413
    assert response.json()["code"] == "request_too_large"


def test_chunked_body_over_limit_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/login", content=iter([b" " * MAX_BODY_BYTES, b" "]))

    assert response.status_code == 413

import httpx
import pytest

EXIT_TIMEOUT_SECONDS = 60
EMAIL = "pilot@example.org"


def send_wrong_code(api, index):
    return httpx.post(
        f"{api.url}/auth/verify",
        json={"email": f"pilot{index}@example.org", "code": "000000"},
        headers={"X-Forwarded-For": f"192.0.2.{index}"},
    )


def test_refuses_to_start_without_a_secret(api):
    del api.environment["SESSION_SECRET"]

    api.spawn()

    assert api.process.wait() == 1
    assert "SESSION_SECRET: Field required" in api.read_log()


@pytest.mark.parametrize(
    ("name", "value"),
    [("TRUSTED_PROXIES", "127.0.0.1"), ("PORTAL_DIR", "missing"), ("DATABASE_URL", "readback")],
)
def test_invalid_setting_is_explained_in_one_line(api, name, value):
    api.environment[name] = value

    api.spawn()

    assert api.process.wait(timeout=EXIT_TIMEOUT_SECONDS) == 1
    (line,) = api.read_log().splitlines()
    assert name in line.upper()


def test_has_no_dev_route(client):
    client.post("/auth/code", json={"email": EMAIL}).raise_for_status()

    assert client.get("/dev/outbox", params={"email": EMAIL}).status_code == 404


def test_code_from_the_mail_signs_in(client, smtp_server):
    client.post("/auth/code", json={"email": EMAIL})

    response = client.post("/auth/verify", json={"email": EMAIL, "code": smtp_server.get_last_code()})

    assert response.json()["user"]["email"] == smtp_server.messages[-1]["To"]


def test_forwarded_address_is_ignored_by_default(api):
    api.environment["REQUESTS_PER_MINUTE_PER_IP"] = "3"
    api.start()

    assert [send_wrong_code(api, index).status_code for index in range(4)][-1] == 429


def test_forwarded_address_is_used_behind_a_trusted_proxy(api):
    api.environment |= {"REQUESTS_PER_MINUTE_PER_IP": "3", "TRUSTED_PROXIES": '["127.0.0.1"]'}
    api.start()

    assert {send_wrong_code(api, index).status_code for index in range(4)} == {401}

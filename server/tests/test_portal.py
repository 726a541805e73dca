import pytest

INDEX_PAGE = "<title>Readback</title>"
BROWSER_HEADERS = {"Accept": "text/html"}


@pytest.fixture
def settings(settings, tmp_path):
    portal_directory = tmp_path / "portal"
    portal_directory.mkdir()
    (portal_directory / "index.html").write_text(INDEX_PAGE)
    return settings.model_copy(update={"portal_dir": portal_directory})


@pytest.mark.parametrize("path", ["/", "/app/", "/app/notes"])
def test_portal_address_serves_the_app(anonymous_client, path):
    assert anonymous_client.get(path, headers=BROWSER_HEADERS).text == INDEX_PAGE


def test_portal_has_a_content_security_policy(anonymous_client):
    response = anonymous_client.get("/app/notes", headers=BROWSER_HEADERS)

    assert "default-src 'self'" in response.headers["Content-Security-Policy"]

import pytest

from baton.webchat.embedding import build_chat_page_path
from baton.webchat.tests.helpers import configure_widget, post_visitor
from tests.clients import ApiClient
from tests.factories import ChannelFactory


@pytest.fixture(autouse=True)
def widget_settings(admin, channel):
    return configure_widget(admin, channel, allowed_sites=["shop.example", "*.blog.example"])


def request_widget(channel, origin):
    return ApiClient().get(f"/webchat/widgets/{channel.external_id}", headers={"Origin": origin})


@pytest.mark.parametrize(
    "origin",
    [
        "https://shop.example",
        "https://www.shop.example",
        "https://news.blog.example",
        "http://localhost:8000",
    ],
)
def test_allowed_origin_gets_widget(channel, origin):
    assert request_widget(channel, origin).status_code == 200


@pytest.mark.parametrize(
    "origin",
    [
        "http://shop.example",
        "https://shop.example:8443",
        "https://myshop.example",
        "https://shop.example.test",
        "https://myblog.example",
        "null",
    ],
)
def test_other_origin_gets_no_widget(channel, origin):
    assert request_widget(channel, origin).json()["code"] == "site_not_allowed"


def test_refusal_is_readable_by_requesting_site(channel):
    assert request_widget(channel, "https://other.example")["Access-Control-Allow-Origin"] == "*"


def test_new_channel_allows_no_site():
    assert request_widget(ChannelFactory(), "https://shop.example").status_code == 403


def test_other_origin_cannot_create_visitor(channel):
    assert post_visitor(channel.external_id, Origin="https://other.example").status_code == 403


def test_chat_page_creates_visitor_under_any_allowed_host(channel):
    assert post_visitor(channel.external_id, Origin="http://testserver").status_code == 201


def test_request_without_origin_creates_visitor(channel):
    assert post_visitor(channel.external_id).status_code == 201


def test_chat_page_can_be_framed_only_by_server_and_allowed_sites(anonymous_client, channel):
    response = anonymous_client.get(build_chat_page_path(channel))

    assert "X-Frame-Options" not in response
    assert response["Content-Security-Policy"].endswith(
        "frame-ancestors 'self' http://localhost:8000 "
        "https://shop.example https://*.blog.example https://www.shop.example"
    )


@pytest.mark.parametrize("path", ["/webchat/widgets/unknown", "/webchat/widgets/unknown/chat"])
def test_unknown_widget_is_not_found(anonymous_client, path):
    assert anonymous_client.get(path).status_code == 404

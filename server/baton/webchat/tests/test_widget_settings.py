import pytest
from django.core.exceptions import ValidationError

from baton.conversations.models import Channel
from baton.organizations.errors import RoleForbiddenError
from baton.webchat.embedding import build_chat_page_path, build_widget_snippet
from baton.webchat.tests.helpers import configure_widget
from tests.factories import ChannelFactory


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ("example.com", "https://example.com"),
        (" HTTPS://Shop.Example.com:443/cart?item=1 ", "https://shop.example.com"),
        ("http://localhost:3000/", "http://localhost:3000"),
        ("http://localhost:*", "http://localhost:*"),
        ("*.example.com", "https://*.example.com"),
        ("jardín.example", "https://xn--jardn-2sa.example"),
    ],
)
def test_address_is_stored_as_origin(admin, channel, address, expected):
    assert configure_widget(admin, channel, allowed_sites=[address]).allowed_sites == [expected]


def test_blank_and_repeated_addresses_are_dropped(admin, channel):
    stored = configure_widget(admin, channel, allowed_sites=["a.example", " ", "a.example/shop"])

    assert stored.allowed_sites == ["https://a.example"]


@pytest.mark.parametrize(
    "address",
    ["*", "*.com", "ftp://example.com", "a.example; img-src *", "a.example b.example", "a..b"],
)
def test_invalid_address_is_named_in_error(admin, channel, address):
    with pytest.raises(ValidationError) as raised:
        configure_widget(admin, channel, allowed_sites=[address])

    assert address in raised.value.message_dict["allowed_sites"][0]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("color", "red"),
        ("greeting", "x" * 301),
        ("allowed_sites", [f"site{index}.example" for index in range(21)]),
    ],
)
def test_invalid_setting_is_refused(admin, channel, field_name, value):
    with pytest.raises(ValidationError) as raised:
        configure_widget(admin, channel, **{field_name: value})

    assert list(raised.value.message_dict) == [field_name]


def test_supervisor_cannot_change_settings(supervisor, channel):
    with pytest.raises(RoleForbiddenError):
        configure_widget(supervisor, channel)


def test_channel_of_other_organization_is_not_found(admin, other_organization):
    with pytest.raises(Channel.DoesNotExist):
        configure_widget(admin, ChannelFactory(org=other_organization))


def test_widget_reports_latest_settings(anonymous_client, admin, channel, organization):
    configure_widget(admin, channel, greeting="Hi")
    configure_widget(admin, channel, greeting="Hola", color="#FFD400")

    assert anonymous_client.get(f"/webchat/widgets/{channel.external_id}").json() == {
        "key": channel.external_id,
        "organization_name": organization.name,
        "greeting": "Hola",
        "color": "#ffd400",
    }


def test_greeting_stays_text_in_chat_page(anonymous_client, admin, channel):
    configure_widget(admin, channel, greeting="</script><b>Hola")

    page = anonymous_client.get(build_chat_page_path(channel)).text

    assert r"\u003C/script\u003E\u003Cb\u003EHola" in page


def test_snippet_is_one_script_tag(channel):
    assert build_widget_snippet(channel) == (
        '<script async src="http://localhost:8000/static/widget/loader.js" '
        f'data-widget-key="{channel.external_id}"></script>'
    )

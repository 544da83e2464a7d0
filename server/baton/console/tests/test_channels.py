from django.utils.html import escape

from baton.console.tests.clients import get_form_errors
from baton.conversations.choices import FailureReason, Mode
from baton.conversations.models import Channel
from baton.webchat.selectors import get_widget_settings
from baton.whatsapp.credentials import build_verify_token
from baton.whatsapp.models import BusinessNumber
from baton.whatsapp.tests.conftest import graph as graph
from baton.whatsapp.tests.factories import ACCESS_TOKEN, BusinessNumberFactory

CREDENTIALS = {
    "label": "Sales",
    "phone_number_id": "123",
    "waba_id": "456",
    "access_token": "new-token",
    "app_secret": "new-secret",
}
WEBCHAT_FIELDS = {
    "label": "Shop",
    "default_mode": "human",
    "allowed_sites": "shop.example.com\r\n\r\nexample.org",
    "greeting": "Hola",
    "color": "#AA00CC",
}


def test_connecting_number_shows_webhook_values(admin_console, graph):
    graph.add_json(display_phone_number="+52 55 5550 0100")

    page = admin_console.get(admin_console.submit_form("whatsapp-connect", **CREDENTIALS).url)

    assert "http://localhost:8000/webhooks/whatsapp" in page.text
    assert build_verify_token("123") in page.text


def test_refused_credentials_create_no_channel(admin_console, graph):
    graph.add_error(190)

    response = admin_console.submit_form("whatsapp-connect", **CREDENTIALS)

    assert "Meta refused" in response.text
    assert not Channel.objects.exists()


def test_reconnecting_repairs_same_number(admin_console, graph):
    number = BusinessNumberFactory(problem=FailureReason.CREDENTIALS_INVALID)
    graph.add_json(display_phone_number="+52 55 5550 0100")

    admin_console.submit_form("whatsapp-reconnect", number.channel_id, **CREDENTIALS)

    assert BusinessNumber.objects.get().problem is None


def test_credentials_form_omits_stored_token(admin_console):
    page = admin_console.get_page("whatsapp-reconnect", BusinessNumberFactory().channel_id)

    assert ACCESS_TOKEN not in page.text


def test_number_page_gives_advice_for_problem(admin_console):
    number = BusinessNumberFactory(problem=FailureReason.BILLING_REQUIRED)

    assert "payment method" in admin_console.get_page("whatsapp", number.channel_id).text


def test_failed_check_shows_error(admin_console, graph):
    graph.add_error(190)

    response = admin_console.submit_form("whatsapp-check", BusinessNumberFactory().channel_id)

    assert "Meta refused" in admin_console.get(response.url).text


def test_admin_sets_default_mode_of_number(admin_console):
    admin_console.submit_form(
        "whatsapp", BusinessNumberFactory().channel_id, label="Sales", default_mode="automation"
    )

    assert Channel.objects.get().default_mode == Mode.AUTOMATION


def test_new_webchat_shows_snippet_as_text(admin_console):
    page = admin_console.get(admin_console.submit_form("webchat-new", label="Shop").url)

    assert escape(f'data-widget-key="{Channel.objects.get().external_id}"></script>') in page.text


def test_admin_saves_widget_settings(admin_console, channel):
    admin_console.submit_form("webchat", channel.id, **WEBCHAT_FIELDS)

    widget = get_widget_settings(channel=channel)
    assert widget.allowed_sites == ["https://shop.example.com", "https://example.org"]
    assert (widget.greeting, widget.color) == ("Hola", "#aa00cc")


def test_invalid_site_saves_no_field(admin_console, channel):
    response = admin_console.submit_form(
        "webchat", channel.id, **WEBCHAT_FIELDS | {"allowed_sites": "not a site"}
    )

    assert "allowed_sites" in get_form_errors(response)
    assert Channel.objects.get().label == channel.label

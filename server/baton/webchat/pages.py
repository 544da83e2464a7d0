from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import cache_control
from django.views.decorators.clickjacking import xframe_options_exempt
from django.views.decorators.http import require_safe

from baton.conversations.models import Channel
from baton.webchat.selectors import get_widget
from baton.webchat.serializers import WidgetSerializer
from baton.webchat.sites import list_origin_patterns


@require_safe
@xframe_options_exempt  # frame-ancestors replaces it.
@cache_control(no_cache=True)
def render_chat_page(request: HttpRequest, widget_key: str) -> HttpResponse:
    """Render the iframe's page. Browsers refuse to show it on a site that is not allowed."""
    try:
        widget = get_widget(widget_key=widget_key)
    except Channel.DoesNotExist:
        raise Http404 from None

    socket_origin = f"{'wss' if request.is_secure() else 'ws'}://{request.get_host()}"
    directives = [
        "default-src 'self'",
        "img-src 'self' blob:",
        f"connect-src 'self' {socket_origin}",
        f"frame-ancestors 'self' {' '.join(list_origin_patterns(widget.settings.allowed_sites))}",
    ]
    response = render(request, "webchat/chat.html", {"widget": WidgetSerializer(widget).data})
    response["Content-Security-Policy"] = "; ".join(directives)
    return response

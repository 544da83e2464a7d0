from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from baton.common.views import PublicView
from baton.whatsapp.services.numbers import confirm_webhook
from baton.whatsapp.webhooks.ingestion import ingest_webhook


@extend_schema(exclude=True)  # Meta defines this interface.
class WebhookView(PublicView):
    def get(self, request: Request) -> HttpResponse:
        query = request.query_params
        confirm_webhook(
            mode=query.get("hub.mode", ""), verify_token=query.get("hub.verify_token", "")
        )
        return HttpResponse(query.get("hub.challenge", ""), content_type="text/plain")

    def post(self, request: Request) -> HttpResponse:
        ingest_webhook(body=request.body, signature=request.headers.get("X-Hub-Signature-256", ""))
        return HttpResponse(content_type="text/plain")

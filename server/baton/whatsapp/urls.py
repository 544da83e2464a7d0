from django.urls import path

from baton.whatsapp.views import WebhookView

urlpatterns = [path("webhooks/whatsapp", WebhookView.as_view(), name="whatsapp-webhook")]

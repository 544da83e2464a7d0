from django.urls import path

from baton.organizations.api import create_router
from baton.webchat.views import CreateVisitorView, VisitorMessageViewSet

router = create_router()
router.register("webchat/messages", VisitorMessageViewSet, basename="visitor-message")

urlpatterns = [path("webchat/visitors", CreateVisitorView.as_view()), *router.urls]

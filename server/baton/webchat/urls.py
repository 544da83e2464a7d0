from django.urls import path

from baton.organizations.api import create_router
from baton.webchat.pages import render_chat_page
from baton.webchat.views import (
    CreateVisitorView,
    VisitorAttachmentViewSet,
    VisitorMessageViewSet,
    VisitorProfileViewSet,
    WidgetView,
)

router = create_router()
router.register("webchat/attachments", VisitorAttachmentViewSet, basename="visitor-attachment")
router.register("webchat/messages", VisitorMessageViewSet, basename="visitor-message")

urlpatterns = [
    path("webchat/profile", VisitorProfileViewSet.as_view({"patch": "partial_update"})),
    path("webchat/visitors", CreateVisitorView.as_view()),
    path("webchat/widgets/<slug:widget_key>", WidgetView.as_view()),
    path("webchat/widgets/<slug:widget_key>/chat", render_chat_page, name="webchat-chat-page"),
    *router.urls,
]

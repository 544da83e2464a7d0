from baton.conversations.views.attachments import AttachmentViewSet
from baton.conversations.views.conversations import ConversationViewSet
from baton.conversations.views.drafts import DraftViewSet
from baton.conversations.views.messages import MessageViewSet
from baton.conversations.views.mode_changes import ModeChangeViewSet
from baton.organizations.api import create_router

router = create_router()
router.register("conversations", ConversationViewSet, basename="conversation")
router.register("messages", MessageViewSet, basename="message")
router.register("attachments", AttachmentViewSet, basename="attachment")
router.register("drafts", DraftViewSet, basename="draft")
router.register("mode-changes", ModeChangeViewSet, basename="mode-change")

urlpatterns = router.urls

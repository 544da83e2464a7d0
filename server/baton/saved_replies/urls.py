from baton.organizations.api import create_router
from baton.saved_replies.views import SavedReplyViewSet

router = create_router()
router.register("saved-replies", SavedReplyViewSet, basename="saved-reply")

urlpatterns = router.urls

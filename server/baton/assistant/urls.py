from baton.assistant.views import KnowledgeEntryViewSet
from baton.organizations.api import create_router

router = create_router()
router.register("knowledge-entries", KnowledgeEntryViewSet, basename="knowledge-entry")

urlpatterns = router.urls

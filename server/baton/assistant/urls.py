from baton.assistant.views.assistant import AssistantViewSet
from baton.assistant.views.knowledge import KnowledgeEntryViewSet
from baton.assistant.views.learning import KnowledgeProposalViewSet, LearnedExampleViewSet
from baton.assistant.views.review_queue import ReviewQueueViewSet
from baton.organizations.api import create_router

router = create_router()
router.register("assistant", AssistantViewSet, basename="assistant")
router.register("knowledge-entries", KnowledgeEntryViewSet, basename="knowledge-entry")
router.register("knowledge-proposals", KnowledgeProposalViewSet, basename="knowledge-proposal")
router.register("learned-examples", LearnedExampleViewSet, basename="learned-example")
router.register("review-queue", ReviewQueueViewSet, basename="review-queue")

urlpatterns = router.urls

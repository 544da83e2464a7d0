from baton.organizations.api import create_router
from baton.realtime.views import EventViewSet

router = create_router()
router.register("events", EventViewSet, basename="event")

urlpatterns = router.urls

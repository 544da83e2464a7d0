from baton.organizations.api import create_router
from baton.search.views import SearchViewSet

router = create_router()
router.register("search", SearchViewSet, basename="search")

urlpatterns = router.urls

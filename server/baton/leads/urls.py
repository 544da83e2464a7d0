from baton.leads.views import LeadViewSet
from baton.organizations.api import create_router

router = create_router()
router.register("leads", LeadViewSet, basename="lead")

urlpatterns = router.urls

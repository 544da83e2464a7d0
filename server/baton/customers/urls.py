from baton.customers.views import CustomerViewSet
from baton.organizations.api import create_router

router = create_router()
router.register("customers", CustomerViewSet, basename="customer")

urlpatterns = router.urls

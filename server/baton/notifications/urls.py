from baton.notifications.views import DeviceTokenViewSet
from baton.organizations.api import create_router

router = create_router()
router.register("device-tokens", DeviceTokenViewSet, basename="device-token")

urlpatterns = router.urls

from django.urls import path

from baton.organizations.api import create_router
from baton.organizations.views import MembershipListView, MemberViewSet

router = create_router()
router.register("members", MemberViewSet, basename="member")

urlpatterns = [path("me/memberships", MembershipListView.as_view()), *router.urls]

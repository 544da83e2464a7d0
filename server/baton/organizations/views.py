from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from baton.accounts.authentication import get_session_token
from baton.organizations.api import OrganizationViewSet
from baton.organizations.selectors import list_members, list_user_memberships
from baton.organizations.serializers import MemberSerializer, MembershipListSerializer


class MembershipListView(APIView):
    @extend_schema(responses=MembershipListSerializer)
    def get(self, request: Request) -> Response:
        """List the caller's active memberships in one page, by organization name."""
        memberships = list_user_memberships(user_id=get_session_token(request).user_id)
        return Response(MembershipListSerializer({"results": memberships, "next": None}).data)


class MemberViewSet(OrganizationViewSet):
    serializer_class = MemberSerializer

    def list(self, request: Request) -> Response:
        return self.render_page(list_members())

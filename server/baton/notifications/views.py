from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from baton.accounts.authentication import get_session_token
from baton.notifications.selectors import list_device_tokens
from baton.notifications.serializers import DeviceTokenSerializer, RegisterDeviceSerializer
from baton.notifications.services.device_tokens import delete_device_token, register_device_token
from baton.organizations.api import OrganizationViewSet


class DeviceTokenViewSet(OrganizationViewSet):
    serializer_class = DeviceTokenSerializer

    def list(self, request: Request) -> Response:
        """List the caller's devices on which this organization is the active one."""
        member = self.member
        return self.render_page(list_device_tokens(user_id=member.user_id, org_id=member.org_id))

    @extend_schema(request=RegisterDeviceSerializer)
    def create(self, request: Request) -> Response:
        """Register this session's device for notifications from all the caller's organizations."""
        data = RegisterDeviceSerializer.parse_input(request.data)
        session = get_session_token(request)
        device = register_device_token(session=session, org_id=self.member.org_id, **data)
        return self.render_row(device, HTTPStatus.CREATED)

    def destroy(self, request: Request, pk: UUID) -> Response:
        delete_device_token(device_token_id=pk, user_id=self.member.user_id)
        return Response(status=HTTPStatus.NO_CONTENT)

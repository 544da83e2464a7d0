from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from baton.organizations.api import OrganizationViewSet
from baton.saved_replies import services
from baton.saved_replies.selectors import get_saved_reply, list_saved_replies
from baton.saved_replies.serializers import SavedReplyFieldsSerializer, SavedReplySerializer


class SavedReplyViewSet(OrganizationViewSet):
    serializer_class = SavedReplySerializer

    def list(self, request: Request) -> Response:
        return self.render_page(list_saved_replies())

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.render_row(get_saved_reply(reply_id=pk))

    @extend_schema(request=SavedReplyFieldsSerializer)
    def create(self, request: Request) -> Response:
        data = SavedReplyFieldsSerializer.parse_input(request.data)
        reply = services.create_saved_reply(member=self.member, **data)
        return self.render_row(reply, HTTPStatus.CREATED)

    @extend_schema(request=SavedReplyFieldsSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        data = SavedReplyFieldsSerializer.parse_input(request.data, partial=True)
        return self.render_row(services.update_saved_reply(reply_id=pk, member=self.member, **data))

    def destroy(self, request: Request, pk: UUID) -> Response:
        services.delete_saved_reply(reply_id=pk, member=self.member)
        return Response(status=HTTPStatus.NO_CONTENT)

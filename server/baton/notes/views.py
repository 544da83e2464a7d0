from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from baton.notes.selectors import get_note, list_notes
from baton.notes.serializers import NoteFieldsSerializer, NoteQuerySerializer, NoteSerializer
from baton.notes.services import create_note, delete_note
from baton.organizations.api import OrganizationViewSet


class NoteViewSet(OrganizationViewSet):
    serializer_class = NoteSerializer

    @extend_schema(parameters=[NoteQuerySerializer])
    def list(self, request: Request) -> Response:
        return self.render_page(list_notes(**NoteQuerySerializer.parse_input(request.query_params)))

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.render_row(get_note(note_id=pk))

    @extend_schema(request=NoteFieldsSerializer)
    def create(self, request: Request) -> Response:
        data = NoteFieldsSerializer.parse_input(request.data)
        return self.render_row(create_note(member=self.member, **data), HTTPStatus.CREATED)

    def destroy(self, request: Request, pk: UUID) -> Response:
        delete_note(note_id=pk, member=self.member)
        return Response(status=HTTPStatus.NO_CONTENT)

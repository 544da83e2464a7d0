from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from baton.assistant.selectors.knowledge import get_knowledge_entry, list_knowledge_entries
from baton.assistant.serializers.knowledge import (
    KnowledgeEntryFieldsSerializer,
    KnowledgeEntrySerializer,
)
from baton.assistant.services import knowledge
from baton.organizations.api import OrganizationViewSet


class KnowledgeEntryViewSet(OrganizationViewSet):
    serializer_class = KnowledgeEntrySerializer

    def list(self, request: Request) -> Response:
        return self.render_page(list_knowledge_entries())

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.render_row(get_knowledge_entry(entry_id=pk))

    @extend_schema(request=KnowledgeEntryFieldsSerializer)
    def create(self, request: Request) -> Response:
        data = KnowledgeEntryFieldsSerializer.parse_input(request.data)
        entry = knowledge.create_knowledge_entry(member=self.member, **data)
        return self.render_row(entry, HTTPStatus.CREATED)

    @extend_schema(request=KnowledgeEntryFieldsSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        data = KnowledgeEntryFieldsSerializer.parse_input(request.data, partial=True)
        entry = knowledge.update_knowledge_entry(entry_id=pk, member=self.member, **data)
        return self.render_row(entry)

    def destroy(self, request: Request, pk: UUID) -> Response:
        knowledge.delete_knowledge_entry(entry_id=pk, member=self.member)
        return Response(status=HTTPStatus.NO_CONTENT)

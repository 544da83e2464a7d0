from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from baton.customer_tasks.selectors import get_task, list_tasks
from baton.customer_tasks.serializers import (
    NewTaskSerializer,
    TaskFieldsSerializer,
    TaskQuerySerializer,
    TaskSerializer,
)
from baton.customer_tasks.services import create_task, delete_task, update_task
from baton.organizations.api import OrganizationViewSet


class TaskViewSet(OrganizationViewSet):
    serializer_class = TaskSerializer

    @extend_schema(parameters=[TaskQuerySerializer])
    def list(self, request: Request) -> Response:
        return self.render_page(list_tasks(**TaskQuerySerializer.parse_input(request.query_params)))

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.render_row(get_task(task_id=pk))

    @extend_schema(request=NewTaskSerializer)
    def create(self, request: Request) -> Response:
        task = create_task(member=self.member, **NewTaskSerializer.parse_input(request.data))
        return self.render_row(get_task(task_id=task.id), HTTPStatus.CREATED)

    @extend_schema(request=TaskFieldsSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        changes = TaskFieldsSerializer.parse_input(request.data, partial=True)
        update_task(task_id=pk, member=self.member, **changes)
        return self.retrieve(request, pk)

    def destroy(self, request: Request, pk: UUID) -> Response:
        delete_task(task_id=pk, member=self.member)
        return Response(status=HTTPStatus.NO_CONTENT)

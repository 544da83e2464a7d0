from http import HTTPStatus
from uuid import UUID

from django.http import HttpResponseBase
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from baton.attachments.api import FileContentNegotiation, read_photo_upload
from baton.attachments.responses import build_file_response
from baton.attachments.serializers import AttachmentSerializer, PhotoUploadSerializer
from baton.attachments.services import store_photo
from baton.conversations.selectors import get_readable_attachment
from baton.organizations.api import OrganizationViewSet


class AttachmentViewSet(OrganizationViewSet):
    serializer_class = AttachmentSerializer
    parser_classes = (MultiPartParser,)
    content_negotiation_class = FileContentNegotiation

    @extend_schema(request=PhotoUploadSerializer)
    def create(self, request: Request) -> Response:
        """Upload a photo, to be sent within 24 hours.

        It is stored upright, at most 1,600 px a side, and without metadata.
        """
        attachment = store_photo(content=read_photo_upload(request), uploader=self.member)
        return self.render_row(attachment, HTTPStatus.CREATED)

    @extend_schema(responses={(200, "*/*"): bytes, (206, "*/*"): bytes})
    def retrieve(self, request: Request, pk: UUID) -> HttpResponseBase:
        """Download the file, or the single byte range that a `Range` header names."""
        attachment = get_readable_attachment(attachment_id=pk, member=self.member)
        return build_file_response(request, attachment)

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from baton.organizations.api import OrganizationViewSet
from baton.search.selectors import search_conversations
from baton.search.serializers import SearchPageSerializer, SearchQuerySerializer


class SearchViewSet(OrganizationViewSet):
    serializer_class = SearchPageSerializer
    pagination_class = None

    @extend_schema(parameters=[SearchQuerySerializer])
    def list(self, request: Request) -> Response:
        """Find up to 50 conversations by customer name, phone or message text.

        Case, accents and phone punctuation are ignored. Two characters match the start of a word.
        """
        query = SearchQuerySerializer.parse_input(request.query_params)
        return self.render_row({"results": search_conversations(**query), "next": None})

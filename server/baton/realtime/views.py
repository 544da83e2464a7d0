from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from baton.events.selectors import get_latest_sequence, list_consecutive_events
from baton.organizations.api import OrganizationViewSet
from baton.realtime.payloads import build_event_payloads
from baton.realtime.serializers import EventPageSerializer, EventQuerySerializer


class EventViewSet(OrganizationViewSet):
    pagination_class = None

    @extend_schema(parameters=[EventQuerySerializer], responses=EventPageSerializer)
    def list(self, request: Request) -> Response:
        """List the events after a sequence number, oldest first. 410 means: reload everything.

        Socket.IO emits the same objects, each under its `type`. `row` is the row as it is when
        the event is read, and null if it has been deleted.
        """
        latest_sequence = get_latest_sequence()
        after = EventQuerySerializer.parse_input(request.query_params).get("after", latest_sequence)
        events = list_consecutive_events(after=after, latest_sequence=latest_sequence)
        last_sequence = after + len(events)
        has_more = last_sequence < latest_sequence
        return Response(
            {
                "results": build_event_payloads(events),
                "next": request.build_absolute_uri(f"?after={last_sequence}") if has_more else None,
                "latest_sequence": latest_sequence,
            }
        )

from typing import Any

from django.contrib.auth.models import AnonymousUser
from drf_spectacular.authentication import TokenScheme
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

from baton.common.rate_limits import consume_rate_limit
from baton.organizations.api import ContextViewSet
from baton.organizations.context import open_system_context
from baton.webchat.models import Visitor
from baton.webchat.selectors import find_visitor


class VisitorAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[AnonymousUser, Visitor]:
        visitor = find_visitor(token=key)
        if visitor is None:
            raise AuthenticationFailed("The visitor token is invalid.")
        return AnonymousUser(), visitor


class VisitorTokenScheme(TokenScheme):  # type: ignore[no-untyped-call]  # Untyped base class hook.
    target_class = "baton.webchat.authentication.VisitorAuthentication"
    name = "visitorToken"
    priority = 0


class VisitorViewSet(ContextViewSet):
    # Acts for `self.visitor`. Its context sees the whole organization, so every query must also
    # filter by the visitor.

    authentication_classes = (VisitorAuthentication,)
    permission_classes = ()
    visitor: Visitor

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        if not isinstance(request.auth, Visitor):
            raise NotAuthenticated
        self.visitor = request.auth
        # Counted before the request's transaction opens, so that a refused request counts too.
        consume_rate_limit(scope=self.get_rate_limit_scope(), key=str(self.visitor.id))
        self.enter_context(open_system_context(self.visitor.org_id))

    def get_rate_limit_scope(self) -> str:
        return "request_per_visitor"

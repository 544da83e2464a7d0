"""Base views. They do the work of middleware, so that API requests do not pay for it."""

import math
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from http import HTTPStatus
from typing import Any, ClassVar, TypeVar
from urllib.parse import urlencode
from uuid import UUID

from django.contrib import messages
from django.contrib.messages.middleware import MessageMiddleware
from django.core.exceptions import BadRequest, ObjectDoesNotExist, ValidationError
from django.core.paginator import Page, Paginator
from django.db import transaction
from django.db.models import Model, QuerySet
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import reverse
from django.utils import timezone
from django.utils.decorators import decorator_from_middleware, method_decorator
from django.views.decorators.cache import never_cache
from django.views.generic.base import ContextMixin, TemplateResponseMixin, View
from django.views.generic.edit import FormMixin

from baton.accounts.models import SessionToken
from baton.accounts.services.session_tokens import record_organization_use
from baton.common.errors import ForbiddenError, RateLimitError, ServiceError
from baton.console.forms.base import ConsoleForm, SearchForm
from baton.console.navigation import list_navigation_items
from baton.console.sessions import find_session
from baton.console.views.errors import render_error_page, set_content_security_policy
from baton.organizations.context import open_user_context
from baton.organizations.models import Membership, Organization
from baton.organizations.permissions import Permission, require_permission
from baton.organizations.selectors import get_active_membership, get_current_organization

PAGE_SIZE = 25

ModelT = TypeVar("ModelT", bound=Model)


class SignInRequiredError(Exception):
    """The request has no valid session cookie."""


@method_decorator([never_cache, decorator_from_middleware(MessageMiddleware)], name="dispatch")
class PageView(TemplateResponseMixin, ContextMixin, View):
    """A page that needs no session."""

    title = ""
    member: Membership
    organization: Organization
    _has_context = False

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        try:
            with ExitStack() as self._exit_stack:
                self.authorize_request()
                # Handlers read URL parameters from `self.kwargs`.
                response = super().dispatch(request)
                # Templates evaluate querysets, which see no rows after the context closes.
                if isinstance(response, TemplateResponse):
                    response.render()
                if self._has_context and response.status_code >= HTTPStatus.BAD_REQUEST:
                    transaction.set_rollback(True)
        except SignInRequiredError:
            query = urlencode({"next": request.get_full_path()} if request.method == "GET" else {})
            response = redirect(f"{reverse('console:sign-in')}?{query}")
        except ForbiddenError:
            response = render_error_page(request, HTTPStatus.FORBIDDEN)
        except ObjectDoesNotExist as error:
            raise Http404 from error
        set_content_security_policy(response)
        return response

    def authorize_request(self) -> None:
        """Identify the caller, before the handler runs."""

    def enter_member_context(self, *, user_id: UUID, org_id: UUID) -> None:
        """Run the rest of the request as the member. An error response rolls it back."""
        self._exit_stack.enter_context(open_user_context(user_id, org_id))
        self._has_context = True
        self.member = get_active_membership(user_id=user_id)
        self.organization = get_current_organization()
        self._exit_stack.enter_context(timezone.override(self.organization.time_zone))

    @contextmanager
    def suspend_member_context(self) -> Iterator[None]:
        """Commit, and hold no transaction in the block. For services that open their own."""
        self._exit_stack.close()
        try:
            yield
        finally:
            self.enter_member_context(user_id=self.member.user_id, org_id=self.member.org_id)

    def get(self, request: HttpRequest) -> HttpResponseBase:
        return self.render_to_response(self.get_context_data())

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        shared = {"title": self.title, "messages": messages.get_messages(self.request)}
        return shared | super().get_context_data(**kwargs)


class FormPageView(FormMixin[ConsoleForm], PageView):
    """Shows a form, passes it to `submit_form`, and shows a service's refusal on the form."""

    form_class: type[ConsoleForm] = ConsoleForm
    error_messages: ClassVar[dict[type[ServiceError], tuple[str | None, str]]] = {}
    """The field name (None for the whole form) and the user's text for each expected error."""

    def submit_form(self, form: Any) -> HttpResponseBase:
        """`form` is a valid instance of `form_class`, whose type each subclass declares."""
        raise NotImplementedError

    def post(self, request: HttpRequest) -> HttpResponseBase:
        form = self.get_form()
        if not form.is_valid():
            return self.form_invalid(form)
        try:
            return self.submit_form(form)
        except ValidationError as error:
            form.add_service_errors(error)
        except RateLimitError as error:
            minutes = math.ceil(error.retry_after_seconds / 60)
            form.add_error(None, f"Too many attempts. Try again in {minutes} min.")
        except ForbiddenError:
            raise
        except ServiceError as error:
            form.add_error(*self.error_messages.get(type(error), (None, str(error))))
        return self.form_invalid(form)

    def form_invalid(self, form: ConsoleForm) -> HttpResponse:
        context = self.get_context_data(form=form)
        return self.render_to_response(context, status=HTTPStatus.BAD_REQUEST)


class SignedInView(PageView):
    session: SessionToken

    def authorize_request(self) -> None:
        session = find_session(self.request)
        if session is None:
            raise SignInRequiredError
        self.session = session

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(user=self.session.user, **kwargs)


class ConsoleView(SignedInView):
    """A page of the organization in the URL, which acts as `self.member`."""

    permission: ClassVar[Permission | None]
    """Required of the member's role. None opens the page to every active member."""
    section: ClassVar[str] = ""
    """The `url_name` of the navigation item to highlight."""

    def authorize_request(self) -> None:
        super().authorize_request()
        self.enter_member_context(user_id=self.session.user_id, org_id=self.kwargs["org_id"])
        record_organization_use(self.session, org_id=self.member.org_id)
        if self.permission is not None:
            require_permission(self.member, self.permission)

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(
            member=self.member,
            organization=self.organization,
            navigation_items=list_navigation_items(self.member),
            **kwargs,
        )

    def get_page(self, queryset: QuerySet[ModelT]) -> "Page[ModelT]":
        return Paginator(queryset, PAGE_SIZE).get_page(self.request.GET.get("page"))

    def get_search_query(self) -> str:
        """Return the search box's text. Raises BadRequest if it is not a valid query."""
        form = SearchForm(self.request.GET)
        if not form.is_valid():
            raise BadRequest("The parameter q is too long or contains a null character.")
        return str(form.cleaned_data["q"])

    def redirect_to(self, url_name: str, *args: object, message: str = "") -> HttpResponse:
        """Redirect to a page of this organization, and show `message` there as a success."""
        if message:
            messages.success(self.request, message)
        return redirect(f"console:{url_name}", self.organization.id, *args)


class ConsoleFormView(FormPageView, ConsoleView):
    pass


class ConsoleActionView(ConsoleView):
    """The target of a button. Subclasses define `post`."""

    http_method_names = ["post"]

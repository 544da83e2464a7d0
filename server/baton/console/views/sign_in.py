from typing import Any

from django.contrib import messages
from django.http import HttpRequest, HttpResponse, HttpResponseBase, HttpResponseRedirect
from django.shortcuts import redirect
from django.urls import reverse
from django.utils.http import url_has_allowed_host_and_scheme
from django.utils.translation import get_language_from_request

from baton.accounts.errors import InvalidCredentialsError
from baton.accounts.models import User
from baton.accounts.services.passwords import verify_password
from baton.accounts.services.sign_in_codes import request_sign_in_code, verify_sign_in_code
from baton.common.rate_limits import get_client_address
from baton.console import sessions
from baton.console.forms.base import ConsoleForm
from baton.console.forms.sign_in import CodeSignInForm, EmailForm, PasswordSignInForm
from baton.console.views.base import FormPageView, PageView, SignedInView
from baton.organizations.selectors import list_user_memberships


class RequestCodeView(FormPageView):
    title = "Sign in to Baton"
    template_name = "console/sign_in/email.html"
    form_class = EmailForm

    def submit_form(self, form: ConsoleForm) -> HttpResponse:
        email = form.cleaned_data["email"]
        request_sign_in_code(
            email=email,
            language=get_language_from_request(self.request),
            client_address=get_client_address(self.request),
        )
        if email == sessions.get_pending_email(self.request):
            messages.success(self.request, "Use the newest code. Earlier ones no longer work.")
        response = redirect(reverse("console:sign-in-code", query=self.request.GET))
        sessions.set_pending_email(response, email)
        return response


class CodeSignInView(FormPageView):
    title = "Check your e-mail"
    template_name = "console/sign_in/code.html"
    form_class = CodeSignInForm
    error_messages = {InvalidCredentialsError: ("code", "That code is wrong or has expired.")}

    def get(self, request: HttpRequest) -> HttpResponseBase:
        if sessions.get_pending_email(request) is None:
            return redirect(reverse("console:sign-in", query=request.GET))
        return super().get(request)

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(email=sessions.get_pending_email(self.request), **kwargs)

    def submit_form(self, form: ConsoleForm) -> HttpResponse:
        user = verify_sign_in_code(
            email=sessions.get_pending_email(self.request) or "",
            code=form.cleaned_data["code"],
            client_address=get_client_address(self.request),
        )
        return _complete_sign_in(self.request, user, is_code_verified=True)


class PasswordSignInView(FormPageView):
    title = "Sign in to Baton"
    template_name = "console/sign_in/password.html"
    form_class = PasswordSignInForm
    error_messages = {InvalidCredentialsError: (None, "The e-mail or password is wrong.")}

    def submit_form(self, form: ConsoleForm) -> HttpResponse:
        user = verify_password(**form.cleaned_data, client_address=get_client_address(self.request))
        return _complete_sign_in(self.request, user, is_code_verified=False)


class SignOutView(PageView):
    http_method_names = ["post"]

    def post(self, request: HttpRequest) -> HttpResponse:
        response = redirect("console:sign-in")
        sessions.end_session(request, response)
        return response


class OrganizationListView(SignedInView):
    template_name = "console/sign_in/organizations.html"
    opens_only_organization = False

    def get(self, request: HttpRequest) -> HttpResponse:
        memberships = list_user_memberships(user_id=self.session.user_id)
        if self.opens_only_organization and len(memberships) == 1:
            return redirect("console:home", memberships[0].org_id)
        title = "Choose an organization" if memberships else "You haven’t been invited yet"
        return self.render_to_response(self.get_context_data(memberships=memberships, title=title))


def _complete_sign_in(request: HttpRequest, user: User, *, is_code_verified: bool) -> HttpResponse:
    next_url = request.GET.get("next", "")
    is_local = next_url.isprintable() and url_has_allowed_host_and_scheme(next_url, None)
    response = HttpResponseRedirect(next_url if is_local else sessions.CONSOLE_PATH)
    sessions.start_session(request, response, user=user, is_code_verified=is_code_verified)
    return response

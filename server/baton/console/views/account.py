from typing import Any

from django.core.exceptions import ValidationError
from django.http import HttpRequest, HttpResponse

from baton.accounts.selectors import list_user_sessions
from baton.accounts.services.passwords import set_password
from baton.console.forms.account import NewPasswordForm
from baton.console.sessions import is_recently_code_verified
from baton.console.views.base import ConsoleActionView, ConsoleFormView
from baton.members.services.memberships import revoke_member_session


class AccountView(ConsoleFormView):
    permission = None
    section = "account"
    title = "Your account"
    template_name = "console/members/account.html"
    form_class = NewPasswordForm

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(
            can_set_password=is_recently_code_verified(self.request, self.session),
            sessions=list_user_sessions(user_id=self.member.user_id),
            **kwargs,
        )

    def submit_form(self, form: NewPasswordForm) -> HttpResponse:
        if not is_recently_code_verified(self.request, self.session):
            raise ValidationError("Your password was not changed. Confirm with a new code first.")
        set_password(user=self.session.user, password=form.cleaned_data["password"])
        return self.redirect_to("account", message="Password saved. It also works in the app.")


class RevokeSessionView(ConsoleActionView):
    permission = None

    def post(self, request: HttpRequest) -> HttpResponse:
        member_id = self.kwargs["member_id"]
        revoke_member_session(
            member=self.member, member_id=member_id, token_id=self.kwargs["token_id"]
        )
        message = "The device was signed out."
        if member_id == self.member.id:
            return self.redirect_to("account", message=message)
        return self.redirect_to("member", member_id, message=message)

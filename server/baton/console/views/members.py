from functools import cached_property
from typing import Any

from django.contrib import messages
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect

from baton.common.errors import RateLimitError
from baton.console.forms.members import DeactivationForm, InvitationForm, MemberForm
from baton.console.views.base import ConsoleActionView, ConsoleFormView, ConsoleView
from baton.members.errors import LastAdminError
from baton.members.selectors import get_member_details, list_member_details, list_member_sessions
from baton.members.services.invitations import invite_member, resend_invitation
from baton.members.services.memberships import reactivate_member, require_other_admin, update_member
from baton.offboarding.selectors import get_open_work
from baton.offboarding.services import deactivate_member
from baton.organizations.errors import MemberExistsError
from baton.organizations.models import Membership, Role
from baton.organizations.permissions import Permission

LAST_ADMIN_TEXT = "This is the only admin. Make someone else an admin first."


class MembersSectionView(ConsoleView):
    permission = Permission.MANAGE_ORGANIZATION
    section = "members"

    @cached_property
    def target(self) -> Membership:
        return get_member_details(member_id=self.kwargs["member_id"])


class MemberListView(MembersSectionView):
    title = "Members"
    template_name = "console/members/list.html"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(page=self.get_page(list_member_details()), **kwargs)


class InviteMemberView(MembersSectionView, ConsoleFormView):
    title = "Invite a member"
    template_name = "console/members/invite.html"
    form_class = InvitationForm
    error_messages = {
        MemberExistsError: (
            "email",
            "Already a member. If they were deactivated, reactivate them from Members.",
        )
    }

    def submit_form(self, form: InvitationForm) -> HttpResponse:
        invitee = invite_member(member=self.member, **form.cleaned_data)
        return self.redirect_to(
            "members", message=f"An invitation is on its way to {invitee.user.email}."
        )


class MemberView(MembersSectionView, ConsoleFormView):
    template_name = "console/members/detail.html"
    form_class = MemberForm
    error_messages = {LastAdminError: ("role", LAST_ADMIN_TEXT)}

    def get_initial(self) -> dict[str, Any]:
        return {"display_name": self.target.display_name, "role": self.target.role}

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        sessions = list_member_sessions(self.target)
        return super().get_context_data(
            title=self.target.display_name, target=self.target, sessions=sessions, **kwargs
        )

    def submit_form(self, form: MemberForm) -> HttpResponse:
        updated = update_member(member=self.member, member_id=self.target.id, **form.cleaned_data)
        if updated == self.member and updated.role != Role.ADMIN:
            return self.redirect_to("home", message="You are no longer an admin.")
        return self.redirect_to("member", updated.id, message="Changes saved.")


class DeactivateMemberView(MembersSectionView, ConsoleFormView):
    template_name = "console/members/deactivate.html"
    form_class = DeactivationForm
    error_messages = {LastAdminError: (None, LAST_ADMIN_TEXT)}

    def get(self, request: HttpRequest) -> HttpResponseBase:
        try:
            require_other_admin(self.target)
        except LastAdminError:
            messages.error(request, LAST_ADMIN_TEXT)
            return self.redirect_to("member", self.target.id)
        return super().get(request)

    def get_initial(self) -> dict[str, Any]:
        return {"successor_id": self.member.id}

    def get_form_kwargs(self) -> dict[str, Any]:
        successors = list_member_details().filter(active=True).exclude(id=self.target.id)
        return super().get_form_kwargs() | {"successors": successors}

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(
            title=f"Deactivate {self.target.display_name}?",
            work=get_open_work(member_id=self.target.id),
            **kwargs,
        )

    def submit_form(self, form: DeactivationForm) -> HttpResponse:
        deactivate_member(member=self.member, member_id=self.target.id, **form.cleaned_data)
        if self.target == self.member:
            return redirect("console:index")
        return self.redirect_to("members", message=f"{self.target.display_name} was deactivated.")


class ReactivateMemberView(MembersSectionView, ConsoleActionView):
    def post(self, request: HttpRequest) -> HttpResponse:
        reactivate_member(member=self.member, member_id=self.target.id)
        return self.redirect_to("member", self.target.id, message="They have access again.")


class ResendInvitationView(MembersSectionView, ConsoleActionView):
    def post(self, request: HttpRequest) -> HttpResponse:
        try:
            resend_invitation(member=self.member, member_id=self.target.id)
        except RateLimitError:
            messages.error(request, "Several invitations were just sent. Try again later.")
        else:
            messages.success(request, "A new invitation is on its way.")
        return self.redirect_to("member", self.target.id)

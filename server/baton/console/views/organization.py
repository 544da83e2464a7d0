from typing import Any

from django.forms import model_to_dict
from django.http import HttpResponse

from baton.console.forms.organization import OrganizationForm
from baton.console.views.base import ConsoleFormView
from baton.organizations.permissions import Permission
from baton.organizations.services import update_organization


class OrganizationView(ConsoleFormView):
    permission = Permission.MANAGE_ORGANIZATION
    section = "organization"
    title = "Organization"
    template_name = "console/organization.html"
    form_class = OrganizationForm

    def get_initial(self) -> dict[str, Any]:
        return model_to_dict(self.organization)

    def submit_form(self, form: OrganizationForm) -> HttpResponse:
        update_organization(member=self.member, **form.cleaned_data)
        return self.redirect_to("organization", message="Changes saved.")

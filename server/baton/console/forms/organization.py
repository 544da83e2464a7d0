from baton.console.forms.base import ConsoleForm
from baton.organizations.forms import OrganizationFieldsForm


class OrganizationForm(ConsoleForm, OrganizationFieldsForm):
    pass

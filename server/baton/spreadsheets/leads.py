import re
from collections import defaultdict
from collections.abc import Iterable

from django.core.exceptions import ValidationError
from django.utils import timezone
from django.utils.translation import gettext
from rest_framework import serializers

from baton.customers.phones import list_equivalent_phones
from baton.events.services import record_event
from baton.leads.events import LeadEvent
from baton.leads.fields import parse_lead_fields
from baton.leads.models import CLOSED_STAGES, Lead, LeadSource, LeadStage
from baton.leads.serializers import LeadFieldsSerializer
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission
from baton.organizations.selectors import get_current_organization, list_members
from baton.spreadsheets.importer import BATCH_SIZE, DuplicateKey, Importer, RowValues
from baton.spreadsheets.reader import TableSchema

HEADINGS = {
    "name": {"name", "full name", "first name", "nombre", "nombre completo", "nome"},
    "last_name": {"last name", "surname", "apellido", "apellidos", "sobrenome"},
    "phone": {"phone", "phone number", "mobile", "whatsapp", "telefono", "telefone", "celular"},
    "email": {"email", "e mail", "email address", "correo", "correo electronico"},
    "value": {"value", "amount", "valor", "importe", "monto"},
    "stage": {"stage", "etapa"},
    "source": {"source"},
    "owner": {"owner", "responsable", "responsavel"},
}
OPTIONAL_FIELDS = ["phone", "email", "value", "stage", "source", "owner"]
FOOTER_TEXT = re.compile(r"(grand |sub)?total(s| general| geral)?:?|[-=_*`]+", re.IGNORECASE)
CHOICES = {"stage": LeadStage.values, "source": LeadSource.values}


class LeadImporter(Importer):
    name = "leads"
    permission = Permission.MANAGE_LEADS
    schema = TableSchema(headings=HEADINGS, required_field="name")

    def __init__(self, member: Membership) -> None:
        super().__init__(member)
        self._organization = get_current_organization()
        self._serializer = LeadFieldsSerializer()
        self._member_ids_by_label: defaultdict[str, set[str]] = defaultdict(set)
        for candidate in list_members().filter(active=True).select_related("user"):
            for label in (candidate.display_name, candidate.user.email):
                self._member_ids_by_label[label.casefold()].add(str(candidate.id))

    def parse_cells(self, cells: dict[str, str]) -> RowValues:
        """Each field is parsed by itself, so that one error hides no other."""
        values: RowValues = {}
        errors = {}
        for field_name in ["name", *(name for name in OPTIONAL_FIELDS if name in cells)]:
            try:
                values |= self._parse_field(field_name, cells)
            except (ValidationError, serializers.ValidationError) as error:
                errors[field_name] = serializers.as_serializer_error(error)
        if errors:
            raise serializers.ValidationError(errors)
        return values

    def list_stored_values(self) -> Iterable[RowValues]:
        return map(dict, Lead.objects.values("name", "phone", "email"))

    def list_keys(self, values: RowValues) -> list[DuplicateKey]:
        phone, email = values.get("phone"), values.get("email")
        keys = [("phone", spelling) for spelling in list_equivalent_phones(phone)] if phone else []
        if email:
            keys.append(("email", email.casefold()))
        return keys or [("name", values["name"].casefold())]

    def create_records(self, rows: list[RowValues]) -> None:
        now = timezone.now()
        active_ids = set().union(*self._member_ids_by_label.values())
        leads = [Lead(org_id=self.member.org_id, created_at=now, **values) for values in rows]
        for lead in leads:
            # The row names no owner, or one who was deactivated after the preview.
            if lead.owner_id not in active_ids:
                lead.owner_id = self.member.id
            if lead.stage in CLOSED_STAGES:
                lead.closed_at = now
        Lead.objects.bulk_create(leads, batch_size=BATCH_SIZE)
        record_event(LeadEvent.IMPORTED, leads[-1].id)

    def _parse_field(self, field_name: str, cells: dict[str, str]) -> RowValues:
        if field_name == "owner":
            return {"owner_id": self._find_owner_id(cells["owner"])}
        if field_name in CHOICES:
            return {field_name: _parse_choice(cells[field_name], CHOICES[field_name])}
        text = _parse_name(cells) if field_name == "name" else cells[field_name]
        value = self._serializer.fields[field_name].run_validation(text)
        return parse_lead_fields({field_name: value}, self._organization)

    def _find_owner_id(self, label: str) -> str:
        member_ids = self._member_ids_by_label.get(label.casefold(), set())
        if len(member_ids) != 1:
            raise ValidationError(
                gettext("Enter the e-mail of an active member, or leave it empty.")
            )
        return next(iter(member_ids))


def _parse_name(cells: dict[str, str]) -> str:
    name, last_name = cells.get("name", ""), cells.get("last_name", "")
    if FOOTER_TEXT.fullmatch(name) and cells.keys().isdisjoint({"phone", "email"}):
        raise ValidationError(gettext("This looks like a total or a divider."))
    full_name = name if name.endswith(f" {last_name}") else f"{name} {last_name}"
    return " ".join(full_name.split())


def _parse_choice(text: str, choices: list[str]) -> str:
    if text.casefold() not in choices:
        message = gettext("Enter one of: %(choices)s.")
        raise ValidationError(message, params={"choices": ", ".join(choices)})
    return text.casefold()

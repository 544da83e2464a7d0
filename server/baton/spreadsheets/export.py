import csv
import io
from decimal import Decimal
from zoneinfo import ZoneInfo

from baton.leads.models import Lead
from baton.organizations.models import Membership
from baton.organizations.permissions import Permission, require_permission
from baton.organizations.selectors import get_current_organization, list_members
from baton.spreadsheets.formulas import escape_formulas

EXPORT_HEADER = ["name", "phone", "email", "stage", "source", "owner", "value", "created"]


def export_leads(*, member: Membership) -> bytes:
    """Return all leads as CSV, oldest first. Excel needs the byte-order mark to read UTF-8."""
    require_permission(member, Permission.MANAGE_LEADS)
    time_zone = ZoneInfo(get_current_organization().time_zone)
    email_by_member_id = dict(list_members().values_list("id", "user__email"))
    leads = Lead.objects.order_by("created_at", "id").values_list(
        "name", "phone", "email", "stage", "source", "owner_id", "value_cents", "created_at"
    )
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(EXPORT_HEADER)
    for *texts, owner_id, value_cents, created_at in leads:
        cells = [escape_formulas(text or "") for text in (*texts, email_by_member_id[owner_id])]
        value = "" if value_cents is None else Decimal(value_cents).scaleb(-2)
        writer.writerow([*cells, value, f"{created_at.astimezone(time_zone):%Y-%m-%d %H:%M}"])
    return output.getvalue().encode("utf-8-sig")

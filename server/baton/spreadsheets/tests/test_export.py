import csv
import io

import pytest

from baton.leads.models import Lead
from baton.leads.tests.factories import LeadFactory
from baton.spreadsheets.export import export_leads
from baton.spreadsheets.leads import LeadImporter
from baton.spreadsheets.tests.helpers import import_text


@pytest.mark.parametrize("separator", ",;\t")
def test_export_has_no_formula_under_any_separator(supervisor, separator):
    for name in ["=1+1", " @SUM(A1)", "-2", "a;=1", "a\t=1", "a\n=1", 'a;"=1']:
        LeadFactory(name=name, phone="+525555500123")

    text = export_leads(member=supervisor).decode("utf-8-sig")

    cells = [cell for row in csv.reader(io.StringIO(text), delimiter=separator) for cell in row]
    assert [cell for cell in cells if cell.lstrip().startswith(tuple("=+-@"))] == []


def test_export_imports_unchanged(supervisor, agent):
    LeadFactory(name="=Peña, María", phone="+5511955500188", value_cents=123_400, owner=agent)
    leads = Lead.objects.values("name", "phone", "email", "value_cents", "stage", "owner_id")
    expected = leads.get()
    content = export_leads(member=supervisor)
    Lead.objects.all().delete()

    import_text(LeadImporter(supervisor), content.decode())

    assert leads.get() == expected

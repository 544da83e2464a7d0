from django import forms

from baton.console.forms.base import ConsoleForm


class UploadForm(ConsoleForm):
    file = forms.FileField(
        label="CSV file",
        help_text="Up to 10 MB and 50,000 rows, from Excel, Numbers or Google Sheets.",
        widget=forms.FileInput({"accept": ".csv,.tsv,.txt"}),
    )

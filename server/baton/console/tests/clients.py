from django.urls import reverse

from baton.console.sessions import SESSION_COOKIE
from tests.clients import ApiClient, create_member_token


class BrowserClient(ApiClient):
    default_format = "multipart"


class ConsoleClient(BrowserClient):
    """A browser that is signed in as `member`. Pages are addressed by their URL names."""

    def __init__(self, member, **options):
        super().__init__(**options)
        self.org_id = member.org_id
        self.cookies[SESSION_COOKIE] = create_member_token(member)

    def build_url(self, url_name, *args):
        return reverse(f"console:{url_name}", args=[self.org_id, *args])

    def get_page(self, url_name, /, *args, **query):
        return self.get(self.build_url(url_name, *args), query)

    def submit_form(self, url_name, /, *args, **fields):
        return self.post(self.build_url(url_name, *args), fields)


def list_rows(response):
    return list(response.context_data["page"])


def get_form_errors(response):
    assert response.status_code == 400
    return response.context_data["form"].errors

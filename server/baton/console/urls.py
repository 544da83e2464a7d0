from django.urls import include, path
from django.views.generic import RedirectView

from baton.console.template_links.api import TemplateLinkViewSet
from baton.console.views import home, privacy, sign_in, spreadsheets, template_replies
from baton.organizations.api import create_router

app_name = "console"

router = create_router()
router.register("template-links", TemplateLinkViewSet, basename="template-link")

# The organization is part of the URL, so that two tabs can never write to each other's.
organization_patterns = [
    path("", home.HomeView.as_view(), name="home"),
    path("templates", template_replies.TemplateReplyView.as_view(), name="template-replies"),
    path("import-export", spreadsheets.OverviewView.as_view(), name="import-export"),
    path("export/leads", spreadsheets.LeadExportView.as_view(), name="lead-export"),
    path("import/<slug:importer_name>", spreadsheets.UploadView.as_view(), name="import"),
    path(
        "import/<slug:importer_name>/<uuid:preview_id>",
        spreadsheets.PreviewView.as_view(),
        name="import-preview",
    ),
    path("privacy", privacy.CustomerSearchView.as_view(), name="privacy"),
    path("privacy/<uuid:customer_id>", privacy.CustomerDataView.as_view(), name="customer-data"),
    path(
        "privacy/<uuid:customer_id>/export",
        privacy.CustomerExportView.as_view(),
        name="customer-export",
    ),
]

urlpatterns = [
    path("console", RedirectView.as_view(pattern_name="console:index")),
    path(
        "console/",
        sign_in.OrganizationListView.as_view(opens_only_organization=True),
        name="index",
    ),
    path("console/organizations", sign_in.OrganizationListView.as_view(), name="organizations"),
    path("console/sign-in", sign_in.RequestCodeView.as_view(), name="sign-in"),
    path("console/sign-in/code", sign_in.CodeSignInView.as_view(), name="sign-in-code"),
    path("console/sign-in/password", sign_in.PasswordSignInView.as_view(), name="sign-in-password"),
    path("console/sign-out", sign_in.SignOutView.as_view(), name="sign-out"),
    path("console/<uuid:org_id>/", include(organization_patterns)),
    path(
        "console/<uuid:org_id>/template-links/<slug:token>",
        template_replies.TemplateLinkView.as_view(),
        name="template-link",
    ),
    *router.urls,
]

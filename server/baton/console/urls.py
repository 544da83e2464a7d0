from django.urls import include, path
from django.views.generic import RedirectView

from baton.console.template_links.api import TemplateLinkViewSet
from baton.console.views import (
    account,
    assistant,
    channels,
    home,
    knowledge,
    learning,
    members,
    organization,
    privacy,
    saved_replies,
    sign_in,
    spreadsheets,
    template_replies,
    webchat,
    whatsapp,
)
from baton.organizations.api import create_router

app_name = "console"

router = create_router()
router.register("template-links", TemplateLinkViewSet, basename="template-link")

member_patterns = [
    path("members", members.MemberListView.as_view(), name="members"),
    path("members/invite", members.InviteMemberView.as_view(), name="member-invite"),
    path("members/<uuid:member_id>", members.MemberView.as_view(), name="member"),
    path(
        "members/<uuid:member_id>/deactivate",
        members.DeactivateMemberView.as_view(),
        name="member-deactivate",
    ),
    path(
        "members/<uuid:member_id>/reactivate",
        members.ReactivateMemberView.as_view(),
        name="member-reactivate",
    ),
    path(
        "members/<uuid:member_id>/resend",
        members.ResendInvitationView.as_view(),
        name="member-resend",
    ),
]

channel_patterns = [
    path("channels", channels.ChannelListView.as_view(), name="channels"),
    path("channels/web/new", webchat.NewWebchatView.as_view(), name="webchat-new"),
    path("channels/web/<uuid:channel_id>", webchat.WebchatView.as_view(), name="webchat"),
    path("channels/whatsapp/new", whatsapp.ConnectNumberView.as_view(), name="whatsapp-connect"),
    path(
        "channels/whatsapp/<uuid:channel_id>",
        whatsapp.NumberSettingsView.as_view(),
        name="whatsapp",
    ),
    path(
        "channels/whatsapp/<uuid:channel_id>/check",
        whatsapp.CheckNumberView.as_view(),
        name="whatsapp-check",
    ),
    path(
        "channels/whatsapp/<uuid:channel_id>/credentials",
        whatsapp.ReconnectNumberView.as_view(),
        name="whatsapp-reconnect",
    ),
    path(
        "channels/whatsapp/<uuid:channel_id>/sync",
        whatsapp.SyncTemplatesView.as_view(),
        name="whatsapp-sync",
    ),
]

knowledge_patterns = [
    path("knowledge", knowledge.EntryListView.as_view(), name="knowledge"),
    path("knowledge/new", knowledge.NewEntryView.as_view(), name="entry-new"),
    path("knowledge/<uuid:entry_id>", knowledge.EntryView.as_view(), name="entry"),
    path(
        "knowledge/<uuid:entry_id>/delete", knowledge.DeleteEntryView.as_view(), name="entry-delete"
    ),
    path("proposals", learning.ProposalListView.as_view(), name="proposals"),
    path("proposals/<uuid:proposal_id>", learning.ProposalView.as_view(), name="proposal"),
    path(
        "proposals/<uuid:proposal_id>/dismiss",
        learning.DismissProposalView.as_view(),
        name="proposal-dismiss",
    ),
    path("examples", learning.ExampleListView.as_view(), name="examples"),
    path(
        "examples/<uuid:example_id>/delete",
        learning.DeleteExampleView.as_view(),
        name="example-delete",
    ),
    path("saved-replies", saved_replies.ReplyListView.as_view(), name="saved-replies"),
    path("saved-replies/new", saved_replies.NewReplyView.as_view(), name="saved-reply-new"),
    path("saved-replies/<uuid:reply_id>", saved_replies.ReplyView.as_view(), name="saved-reply"),
    path(
        "saved-replies/<uuid:reply_id>/delete",
        saved_replies.DeleteReplyView.as_view(),
        name="saved-reply-delete",
    ),
]

assistant_patterns = [
    path("assistant", assistant.AssistantSettingsView.as_view(), name="assistant"),
    path("assistant/try", assistant.TrialView.as_view(), name="assistant-trial"),
    path("assistant/pause", assistant.AutomationSwitchView.as_view(), name="automation-pause"),
    path(
        "assistant/resume",
        assistant.AutomationSwitchView.as_view(is_paused=False),
        name="automation-resume",
    ),
    path("readiness", assistant.ReadinessView.as_view(), name="readiness"),
]

data_patterns = [
    path("import-export", spreadsheets.ImportExportView.as_view(), name="import-export"),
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

# The organization is part of the URL, so that two tabs can never write to each other's.
organization_patterns = [
    path("", home.HomeView.as_view(), name="home"),
    path("templates", template_replies.TemplateReplyView.as_view(), name="template-replies"),
    path("account", account.AccountView.as_view(), name="account"),
    path(
        "devices/<uuid:member_id>/<uuid:token_id>/revoke",
        account.RevokeSessionView.as_view(),
        name="session-revoke",
    ),
    path("organization", organization.OrganizationView.as_view(), name="organization"),
    *member_patterns,
    *channel_patterns,
    *knowledge_patterns,
    *assistant_patterns,
    *data_patterns,
]

urlpatterns = [
    path("", RedirectView.as_view(pattern_name="console:index")),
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

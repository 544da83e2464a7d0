from django.urls import include, path

urlpatterns = [
    path("", include("baton.whatsapp.urls")),
    path("", include("baton.conversations.urls")),
    path("", include("baton.realtime.urls")),
    path("", include("baton.accounts.urls")),
    path("", include("baton.assistant.urls")),
    path("", include("baton.common.urls")),
    path("", include("baton.customer_tasks.urls")),
    path("", include("baton.customers.urls")),
    path("", include("baton.leads.urls")),
    path("", include("baton.notes.urls")),
    path("", include("baton.notifications.urls")),
    path("", include("baton.organizations.urls")),
    path("", include("baton.saved_replies.urls")),
    path("", include("baton.search.urls")),
    path("", include("baton.webchat.urls")),
    path("", include("baton.console.urls")),
]

handler400 = "baton.console.views.errors.render_bad_request"
handler404 = "baton.console.views.errors.render_not_found"
handler500 = "baton.console.views.errors.render_server_error"

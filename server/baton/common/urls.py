from django.urls import path

from baton.common.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]

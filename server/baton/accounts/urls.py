from django.urls import path

from baton.accounts import views

urlpatterns = [
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/verify", views.CodeSignInView.as_view()),
    path("auth/password", views.PasswordSignInView.as_view()),
    path("auth/confirm-password", views.PasswordConfirmationView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
]

"""For the browser tests, which sign in about 200 times. PBKDF2 takes half a second for each."""

from dev.settings import *  # noqa: F403 (Django reads settings from module attributes)

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

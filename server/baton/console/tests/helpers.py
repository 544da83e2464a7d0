import re

from django.core import mail

from baton.accounts.models import SignInCode
from baton.accounts.services.sign_in_codes import send_sign_in_code


def sign_in_by_code(browser, email, query=""):
    browser.post("/console/sign-in", {"email": email})
    send_sign_in_code(sign_in_code_id=SignInCode.objects.get().id)
    code = re.search(r"\d{6}", mail.outbox[-1].body).group()
    return browser.post(f"/console/sign-in/code?{query}", {"code": code})

import factory

from baton.conversations.choices import ChannelKind
from baton.whatsapp.credentials import encrypt_secret
from baton.whatsapp.models import BusinessNumber, MessageTemplate
from tests.factories import PARENT_ORG, ChannelFactory, RecordFactory

ACCESS_TOKEN = "test-access-token"
APP_SECRET = "test-secret"


class NumberChannelFactory(ChannelFactory):
    kind = ChannelKind.WHATSAPP
    external_id = factory.Sequence(lambda index: str(100_000 + index))
    label = "WhatsApp"


class BusinessNumberFactory(RecordFactory):
    class Meta:
        model = BusinessNumber

    class Params:
        app_secret = APP_SECRET

    channel = factory.SubFactory(NumberChannelFactory, org=PARENT_ORG)
    waba_id = factory.Sequence(lambda index: str(900_000 + index))
    display_phone_number = "+52 55 5550 0100"
    encrypted_access_token = factory.LazyFunction(lambda: encrypt_secret(ACCESS_TOKEN))
    encrypted_app_secret = factory.LazyAttribute(lambda row: encrypt_secret(row.app_secret))


class MessageTemplateFactory(RecordFactory):
    class Meta:
        model = MessageTemplate

    channel = factory.SubFactory(NumberChannelFactory, org=PARENT_ORG)
    name = factory.Sequence(lambda index: f"template_{index}")
    language = "en_US"
    category = "UTILITY"
    components = [{"type": "BODY", "text": "Hi {{1}}, your order is ready."}]

import re
from io import BytesIO

import pytest
from babel.messages.extract import DEFAULT_KEYWORDS, extract
from babel.messages.mofile import read_mo
from babel.messages.pofile import read_po
from django.conf import settings
from django.utils.translation import templatize, to_locale

SOURCE_DIRECTORY = settings.BASE_DIR / "baton"
KEYWORDS = DEFAULT_KEYWORDS | {"gettext_lazy": None, "gettext_noop": None}
# Only the console shows the text of these modules, and the console is in English.
UNTRANSLATED_PATHS = (
    "spreadsheets/",
    "webchat/models.py",
    "webchat/sites.py",
    "whatsapp/services/numbers.py",
    "whatsapp/services/template_sending.py",
    "whatsapp/template_rendering.py",
)

pytestmark = pytest.mark.parametrize(
    "language", [code for code, _ in settings.LANGUAGES if code != settings.LANGUAGE_CODE]
)


@pytest.fixture(scope="module")
def source_messages():
    paths = [*SOURCE_DIRECTORY.rglob("*.py"), *SOURCE_DIRECTORY.glob("*/templates/**/*.txt")]
    return {
        message
        for path in paths
        if not path.relative_to(SOURCE_DIRECTORY).as_posix().startswith(UNTRANSLATED_PATHS)
        for message in extract_messages(path)
    }


def extract_messages(path):
    source = path.read_text()
    if path.suffix == ".txt":
        # The indentation that templatize leaves is not valid Python.
        source = "\n".join(line.strip() for line in templatize(source).splitlines())
    return [message for _, message, _, _ in extract("python", BytesIO(source.encode()), KEYWORDS)]


def read_translations(language, file_name="django.po", read_catalog=read_po):
    path = settings.LOCALE_PATHS[0] / to_locale(language) / "LC_MESSAGES" / file_name
    catalog = read_catalog(BytesIO(path.read_bytes()))
    return {message.id: message.string for message in catalog if message.id and message.string}


def find_placeholders(text):
    return set(re.findall(r"%(?:\(\w+\))?\w?", text))


def test_every_message_has_translation(language, source_messages):
    assert source_messages - read_translations(language).keys() == set()


def test_catalog_has_no_stale_message(language, source_messages):
    assert read_translations(language).keys() - source_messages == set()


def test_translations_keep_placeholders(language):
    for message, translation in read_translations(language).items():
        assert find_placeholders(translation) == find_placeholders(message), message


def test_compiled_catalog_is_current(language):
    compiled = read_translations(language, "django.mo", read_mo)

    assert compiled == read_translations(language), "Run: npm run translations"

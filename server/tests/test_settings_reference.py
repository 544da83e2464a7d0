import re

import pytest
from django.conf import settings


def find_names(path, pattern):
    return set(re.findall(pattern, (settings.BASE_DIR.parent / path).read_text(), re.MULTILINE))


@pytest.mark.parametrize(
    ("path", "pattern"),
    [(".env.example", r"^(?:# )?([A-Z_]+)="), ("docs/self-hosting.md", r"^\| `([A-Z_]+)` ")],
)
def test_reference_lists_exactly_the_variables_that_server_reads(path, pattern):
    expected = find_names("server/baton/config/settings.py", r'\benv\.\w+\(\s*"([A-Z_]+)"')

    assert "SECRET_KEY" in expected
    assert find_names(path, pattern) == expected

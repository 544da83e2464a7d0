import io
import os
import subprocess
import sys

import pytest
from django.conf import settings
from django.core.management import call_command
from django.db.migrations.loader import MigrationLoader

from baton.organizations.isolation import IsolateModel

PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///baton",
    "EMAIL_URL": "smtp://localhost",
    "PUBLIC_URL": "https://inbox.example.com",
    "REDIS_URL": "redis://localhost",
    "SECRET_KEY": "0123456789" * 5,
}


def run_deployment_check(environment):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"],
        cwd=settings.BASE_DIR,
        env={"PATH": os.environ["PATH"], **environment},
        capture_output=True,
        text=True,
    )


def test_default_settings_pass_deployment_check():
    result = run_deployment_check(PRODUCTION_ENVIRONMENT)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", PRODUCTION_ENVIRONMENT)
def test_server_refuses_to_start_without_required_setting(name):
    environment = {key: value for key, value in PRODUCTION_ENVIRONMENT.items() if key != name}

    assert f"Set the {name} environment variable" in run_deployment_check(environment).stderr


@pytest.mark.parametrize(
    ("name", "value"), [("SECRET_KEY", "short"), ("PUBLIC_URL", "http://inbox.example.com")]
)
def test_server_refuses_to_start_with_unsafe_setting(name, value):
    result = run_deployment_check(PRODUCTION_ENVIRONMENT | {name: value})

    assert f"ImproperlyConfigured: {name}" in result.stderr


def test_migrations_match_models(db):
    output = io.StringIO()

    call_command("makemigrations", dry_run=True, stdout=output)

    assert output.getvalue() == "No changes detected\n"


def test_isolating_migration_depends_on_policy_functions():
    graph = MigrationLoader(connection=None).graph
    prerequisite = ("organizations", "0002_isolation")

    invalid_keys = [
        key
        for key, migration in graph.nodes.items()
        if any(isinstance(operation, IsolateModel) for operation in migration.operations)
        and prerequisite not in graph.forwards_plan(key)
    ]

    assert invalid_keys == []


def test_web_process_does_not_import_numpy():
    script = "import sys, baton.config.urls; sys.exit('numpy' in sys.modules)"
    command = [sys.executable, "manage.py", "shell", "--no-imports", "--command", script]

    assert subprocess.run(command, cwd=settings.BASE_DIR).returncode == 0

def test_organization_settings_reach_app(admin_console, agent_client):
    fields = {"name": "Sol", "country": "BR", "time_zone": "America/Sao_Paulo", "currency": "BRL"}

    admin_console.submit_form("organization", **fields, language="en")

    [membership] = agent_client.get("/me/memberships").json()["results"]
    assert {name: membership[f"org_{name}"] for name in fields} == fields


def test_admin_changes_organization_language(admin_console, organization):
    fields = {"name": "Sol", "country": "MX", "time_zone": "UTC", "currency": "MXN"}

    admin_console.submit_form("organization", **fields, language="es")

    organization.refresh_from_db()
    assert organization.language == "es"

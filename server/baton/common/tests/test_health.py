def test_health_reports_reachable_stores(anonymous_client):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"database": True, "redis": True})


def test_health_is_503_without_redis(anonymous_client, settings, tmp_path):
    settings.REDIS_URL = f"unix://{tmp_path}/missing.sock"

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (503, {"database": True, "redis": False})


def test_health_refuses_host_outside_allowed_hosts(anonymous_client):
    assert anonymous_client.get("/health", headers={"Host": "other.example"}).status_code == 400

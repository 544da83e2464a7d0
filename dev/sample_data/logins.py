"""Test logins and channel keys. The stand-in imports this module, so it does not use Django."""

PASSWORD = "baton-dev"

LOGINS = {
    "ana@example.com": "supervisor at Casa Verde Plants, agent at Norte Bikes",
    "dan@example.com": "agent at Casa Verde Plants",
    "olga@example.com": "admin of Casa Verde Plants and Norte Bikes",
    "new@example.com": "freshly invited to an organization with no data",
    "guest@example.com": "not invited to any organization",
}

WIDGET_KEYS = {
    "Casa Verde Plants": "casa-verde",
    "Norte Bikes": "norte-bikes",
    "Estudio Sol": "estudio-sol",
}

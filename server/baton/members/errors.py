from baton.common.errors import ConflictError


class LastAdminError(ConflictError):
    code = "last_admin"

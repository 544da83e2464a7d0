from baton.common.errors import ConflictError, ForbiddenError


class MembershipRequiredError(ForbiddenError):
    code = "membership_required"


class RoleForbiddenError(ForbiddenError):
    code = "role_forbidden"


class MemberExistsError(ConflictError):
    code = "member_exists"

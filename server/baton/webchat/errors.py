from baton.common.errors import ForbiddenError


class SiteNotAllowedError(ForbiddenError):
    code = "site_not_allowed"

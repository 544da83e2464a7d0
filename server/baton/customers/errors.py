from baton.common.errors import ConflictError


class CustomerExistsError(ConflictError):
    code = "customer_exists"

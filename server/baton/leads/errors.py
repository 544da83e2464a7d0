from baton.common.errors import ConflictError


class LeadClosedError(ConflictError):
    code = "lead_closed"

    def __init__(self, *, stage: str) -> None:
        super().__init__(f"The lead's stage is '{stage}'. Reopen it first.")

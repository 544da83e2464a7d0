from baton.common.errors import ConflictError


class DraftNotCorrectedError(ConflictError):
    code = "draft_not_corrected"


class ProposalConflictError(ConflictError):
    code = "proposal_conflict"

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Count, F, Q, QuerySet, Sum
from django.utils import timezone

from baton.common.text_matching import build_match_condition
from baton.leads.models import CLOSED_STAGES, Lead, LeadStage
from baton.organizations.selectors import get_current_organization


def list_leads(*, query: str = "", **field_values: object) -> QuerySet[Lead]:
    """Return leads with the annotation that LeadSerializer reads."""
    leads = Lead.objects.filter(**field_values).annotate(customer_name=F("customer__name"))
    if query:
        return leads.filter(build_match_condition(query, "search_text"))
    return leads


def get_lead(*, lead_id: UUID) -> Lead:
    return list_leads().get(id=lead_id)


def find_lead(*, lead_id: UUID) -> Lead | None:
    return Lead.objects.filter(id=lead_id).first()


def summarize_leads() -> dict[str, int]:
    """Count the leads in each stage, and total the open ones and those won this month."""
    is_won_this_month = Q(stage=LeadStage.WON, closed_at__gte=_get_month_start())
    return Lead.objects.aggregate(
        **{stage.value: Count("stage", filter=Q(stage=stage)) for stage in LeadStage},
        open_value_cents=Sum("value_cents", filter=~Q(stage__in=CLOSED_STAGES), default=0),
        won_this_month_cents=Sum("value_cents", filter=is_won_this_month, default=0),
    )


def _get_month_start() -> datetime:
    now = timezone.localtime(timezone=ZoneInfo(get_current_organization().time_zone))
    return datetime(now.year, now.month, 1, tzinfo=now.tzinfo)

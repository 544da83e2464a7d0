"""The countries, time zones and currencies that an organization can have, as labels by code."""

from functools import cache
from zoneinfo import available_timezones

from babel import Locale
from babel.numbers import get_territory_currencies
from phonenumbers import SUPPORTED_REGIONS

LABEL_LOCALE = Locale("en")


@cache
def get_country_choices() -> dict[str, str]:
    names = LABEL_LOCALE.territories
    return {code: names[code] for code in sorted(SUPPORTED_REGIONS, key=lambda code: names[code])}


@cache
def get_time_zone_choices() -> dict[str, str]:
    # The app's runtime does not know the two entries that are not geographic zones.
    names = sorted(available_timezones() - {"Factory", "localtime"})
    return {name: name.replace("_", " ") for name in names}


@cache
def get_currency_choices() -> dict[str, str]:
    codes = {code for country in SUPPORTED_REGIONS for code in get_territory_currencies(country)}
    return {code: f"{code} · {LABEL_LOCALE.currencies.get(code, code)}" for code in sorted(codes)}

"""Converts typed phone numbers and WhatsApp ids to E.164. Nothing here queries the database."""

import re

import phonenumbers
from django.core.exceptions import ValidationError
from phonenumbers import PhoneNumber, PhoneNumberFormat, PhoneNumberType, ValidationResult

MAX_TYPED_PHONE_LENGTH = 40

# WhatsApp still reports mobile numbers in spellings that these countries have retired.
# In Brazil, 8 digits that start with 2 to 5 are a landline, which never gains a 9.
BRAZILIAN_MOBILE = re.compile(r"\+55(?P<area>\d{2})9?(?P<subscriber>[6-9]\d{7})")
MEXICAN_NUMBER = re.compile(r"\+521?(?P<national>\d{10})")
ARGENTINE_NUMBER = re.compile(r"\+549?(?P<national>\d{10})")


def parse_phone(text: str, *, country: str) -> str:
    """Return `text`, as people in `country` (ISO 3166-1 alpha-2) type a phone, in E.164.

    Raises ValidationError with the code `phone_ambiguous` if `text` lacks its area code or the
    plus sign of its country code, and `phone_invalid` otherwise.
    """
    # phonenumbers would map letters to keypad digits.
    number = None if any(map(str.isalpha, text)) else _parse_number(text, country)
    if number is None:
        raise _build_invalid_error()
    if phonenumbers.is_valid_number(number):
        return _format_number(number)

    length_result = phonenumbers.is_possible_number_for_type_with_reason(
        number, PhoneNumberType.FIXED_LINE_OR_MOBILE
    )
    if length_result == ValidationResult.IS_POSSIBLE_LOCAL_ONLY or _lacks_plus_sign(text):
        raise ValidationError(
            "Add the area code, or start with + and the country code.", code="phone_ambiguous"
        )
    if length_result != ValidationResult.IS_POSSIBLE:
        raise _build_invalid_error()
    # The length is right, and carriers open number ranges before phonenumbers lists them.
    return _format_number(number)


def convert_wa_id_to_phone(wa_id: str) -> str | None:
    """Return the number to dial for `wa_id`, in E.164. Returns None if it is not a number."""
    return _normalize_phone(f"+{wa_id}") if re.fullmatch(r"[1-9][0-9]{6,14}", wa_id) else None


def list_equivalent_phones(phone: str) -> list[str]:
    """Return the spellings of the E.164 `phone` that reach the same person, best match first."""
    spellings = [_normalize_phone(phone)]
    if match := BRAZILIAN_MOBILE.fullmatch(phone):
        spellings.append(f"+55{match['area']}{match['subscriber']}")
    elif match := MEXICAN_NUMBER.fullmatch(phone):
        spellings.append(f"+521{match['national']}")
    elif match := ARGENTINE_NUMBER.fullmatch(phone):
        # People often omit the mobile 9, but that spelling can be a landline, so it ranks last.
        spellings += [f"+549{match['national']}", f"+54{match['national']}"]
    return list(dict.fromkeys(spellings))


def _normalize_phone(phone: str) -> str:
    if match := BRAZILIAN_MOBILE.fullmatch(phone):
        return f"+55{match['area']}9{match['subscriber']}"
    if match := MEXICAN_NUMBER.fullmatch(phone):
        return f"+52{match['national']}"
    return phone


def _parse_number(text: str, country: str | None) -> PhoneNumber | None:
    try:
        typed_number = phonenumbers.parse(text, country)
        if typed_number.extension:
            # E.164 has no extension, so it would be lost.
            return None
        typed_phone = _format_number(typed_number)
        phone = _normalize_phone(typed_phone)
        return typed_number if phone == typed_phone else phonenumbers.parse(phone)
    except phonenumbers.NumberParseException:
        return None


def _format_number(number: PhoneNumber) -> str:
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def _lacks_plus_sign(text: str) -> bool:
    international_number = _parse_number(f"+{text}", None)
    return international_number is not None and phonenumbers.is_valid_number(international_number)


def _build_invalid_error() -> ValidationError:
    return ValidationError("Enter a valid phone number.", code="phone_invalid")

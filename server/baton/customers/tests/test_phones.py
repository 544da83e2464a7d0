import pytest
from django.core.exceptions import ValidationError

from baton.customers.phones import convert_wa_id_to_phone, parse_phone
from baton.customers.selectors import find_customer_by_phone
from tests.factories import CustomerFactory


@pytest.mark.parametrize(
    ("text", "country", "expected"),
    [
        ("(55) 5550-0142", "MX", "+525555500142"),
        ("52 55 5550 0142", "MX", "+525555500142"),
        ("+52 1 55 5550 0142", "US", "+525555500142"),
        ("(11) 95550-0188", "BR", "+5511955500188"),
        ("(31) 8855-0142", "BR", "+5531988550142"),
        ("(31) 3255-0142", "BR", "+553132550142"),
        ("011 15 5555 0142", "AR", "+5491155550142"),
        ("020 7946 0142", "GB", "+442079460142"),
        ("+1 555 555 0142", "MX", "+15555550142"),
    ],
)
def test_typed_phone_is_converted_to_e164(text, country, expected):
    assert parse_phone(text, country=country) == expected


@pytest.mark.parametrize(
    ("text", "country", "expected_code"),
    [
        ("5550-0142", "MX", "phone_ambiguous"),
        ("5550-0142", "BR", "phone_ambiguous"),
        ("5531988550142", "MX", "phone_ambiguous"),
        ("14155550142", "BR", "phone_ambiguous"),
        ("", "MX", "phone_invalid"),
        ("123", "MX", "phone_invalid"),
        ("1-800-FLOWERS", "US", "phone_invalid"),
        ("55 5550 0142 ext 3", "MX", "phone_invalid"),
        ("55 5550 0142#12", "MX", "phone_invalid"),
        ("9" * 300, "MX", "phone_invalid"),
    ],
)
def test_unusable_phone_is_refused_with_its_reason(text, country, expected_code):
    with pytest.raises(ValidationError) as error:
        parse_phone(text, country=country)

    assert error.value.code == expected_code


@pytest.mark.parametrize(
    ("wa_id", "expected"),
    [
        ("553188550142", "+5531988550142"),
        ("5531988550142", "+5531988550142"),
        ("553132550142", "+553132550142"),
        ("5215555500142", "+525555500142"),
        ("5491155550142", "+5491155550142"),
        ("14155550142", "+14155550142"),
        ("US.1349120865", None),
    ],
)
def test_wa_id_is_converted_to_the_dialled_number(wa_id, expected):
    assert convert_wa_id_to_phone(wa_id) == expected


@pytest.mark.parametrize(
    ("stored_phone", "searched_phone"),
    [
        ("+5531988550142", "+553188550142"),
        ("+553188550142", "+5531988550142"),
        ("+525555500142", "+5215555500142"),
        ("+541155550142", "+5491155550142"),
    ],
)
def test_customer_is_found_by_an_equivalent_spelling(organization, stored_phone, searched_phone):
    customer = CustomerFactory(phone=stored_phone)

    assert find_customer_by_phone(phone=searched_phone) == customer


def test_brazilian_landline_does_not_match_a_mobile(organization):
    CustomerFactory(phone="+553132550142")

    assert find_customer_by_phone(phone="+5531932550142") is None


def test_exact_argentine_spelling_ranks_first(organization):
    CustomerFactory(phone="+541155550142")
    mobile_customer = CustomerFactory(phone="+5491155550142")

    assert find_customer_by_phone(phone="+5491155550142") == mobile_customer


def test_phone_typed_by_a_web_visitor_is_never_matched(organization):
    CustomerFactory(phone="+525555500142", web_visitor_id="visitor-1")

    assert find_customer_by_phone(phone="+525555500142") is None


@pytest.mark.parametrize("phone", [None, ""])
def test_empty_phone_matches_nobody(organization, phone):
    CustomerFactory(phone=phone)

    assert find_customer_by_phone(phone=phone) is None

import json
from io import BytesIO
from zipfile import ZipFile

from baton.privacy.export import export_customer
from tests.factories import CustomerFactory


def export_archive(member, customer):
    output = BytesIO()
    export_customer(member=member, customer_id=customer.id, output=output)
    return ZipFile(output)


def export_document(member, customer):
    return json.loads(export_archive(member, customer).read("customer.json"))


def test_export_has_rows_of_every_resource(subject, admin):
    document = export_document(admin, subject.customer)

    assert [name for name, rows in document.items() if not rows] == []


def test_export_lists_messages_in_order(subject, admin):
    messages = export_document(admin, subject.customer)["messages"]

    assert [message["body"] for message in messages] == ["Zelmira asks", "Zelmira's"]


def test_export_has_files(subject, admin):
    archive = export_archive(admin, subject.customer)

    assert archive.read(f"files/{subject.photo.id}.jpg") == b"photo"


def test_export_has_no_row_of_another_customer(subject, admin):
    document = export_document(admin, CustomerFactory())

    assert [name for name, rows in document.items() if rows] == ["customer"]

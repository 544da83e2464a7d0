import django.db.models.functions.text
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("common", "0002_text_matching"),
        ("customers", "0002_isolation"),
    ]

    operations = [
        migrations.AddField(
            model_name="customer",
            name="search_text",
            field=models.GeneratedField(
                db_persist=True,
                expression=models.Func(
                    django.db.models.functions.text.Concat(
                        "name",
                        models.Value(" | "),
                        "phone",
                        models.Value(" | "),
                        "email",
                        output_field=models.TextField(),
                    ),
                    function="normalize_search_text",
                ),
                output_field=models.TextField(),
            ),
        ),
    ]

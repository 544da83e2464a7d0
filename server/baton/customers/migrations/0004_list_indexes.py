from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("customers", "0003_search_text"),
        ("organizations", "0002_isolation"),
    ]

    operations = [
        migrations.AddIndex(
            model_name="customer",
            index=models.Index(
                condition=models.Q(("tags", []), _negated=True),
                fields=["org"],
                name="customer_tagged",
            ),
        ),
    ]

from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0002_used_org_ids"),
    ]

    operations = [
        migrations.AddField(
            model_name="signincode",
            name="language",
            field=models.CharField(default="en", max_length=16),
        ),
        migrations.AddField(
            model_name="user",
            name="language",
            field=models.CharField(
                blank=True, help_text="Blank until the user opens the app", max_length=16
            ),
        ),
    ]

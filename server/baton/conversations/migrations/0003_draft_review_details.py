import django.contrib.postgres.fields
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("conversations", "0002_isolation"),
        ("organizations", "0002_isolation"),
    ]

    operations = [
        migrations.AddField(
            model_name="aidraft",
            name="generator",
            field=models.CharField(
                choices=[("built_in", "Built In"), ("model", "Model")],
                default="built_in",
                max_length=16,
            ),
        ),
        migrations.AddField(
            model_name="aidraft",
            name="rejection_reason",
            field=models.CharField(
                choices=[
                    ("wrong_answer", "Wrong Answer"),
                    ("outdated", "Outdated"),
                    ("wrong_tone", "Wrong Tone"),
                    ("no_reply_needed", "No Reply Needed"),
                ],
                max_length=16,
                null=True,
            ),
        ),
        migrations.AddField(
            model_name="aidraft",
            name="unsupported_facts",
            field=django.contrib.postgres.fields.ArrayField(
                base_field=models.TextField(),
                default=list,
                help_text="Numbers and links that no source contains",
                size=None,
            ),
        ),
        migrations.AddIndex(
            model_name="aidraft",
            index=models.Index(fields=["org", "reviewed_at"], name="draft_by_review"),
        ),
    ]

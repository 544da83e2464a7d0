from django.db import migrations, models

# A generated column needs an immutable function, and array_to_string is not declared as one.
CREATE_FUNCTION = """
CREATE FUNCTION build_entry_search_text(title text, answer text, questions text[]) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN normalize_search_text(array_to_string(ARRAY[title, answer] || questions, ' | '))
"""


class Migration(migrations.Migration):
    dependencies = [
        ("assistant", "0003_learning"),
        ("common", "0002_text_matching"),
    ]

    operations = [
        migrations.RunSQL(CREATE_FUNCTION, "DROP FUNCTION build_entry_search_text"),
        migrations.AddField(
            model_name="knowledgeentry",
            name="search_text",
            field=models.GeneratedField(
                db_persist=True,
                expression=models.Func(
                    "title",
                    "answer",
                    "questions",
                    function="build_entry_search_text",
                    output_field=models.TextField(),
                ),
                output_field=models.TextField(),
            ),
        ),
    ]

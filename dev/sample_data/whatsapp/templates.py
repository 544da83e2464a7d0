"""Every test account's templates, as the Graph API lists them."""

from typing import Any

TEMPLATES: list[dict[str, Any]] = [
    {
        "name": "follow_up",
        "language": "en_US",
        "status": "APPROVED",
        "category": "UTILITY",
        "components": [
            {
                "type": "BODY",
                "text": "Hi {{1}}, we have news about {{2}}. Reply here and we will pick it up.",
                "example": {"body_text": [["James", "your olive tree"]]},
            },
            {"type": "BUTTONS", "buttons": [{"type": "QUICK_REPLY", "text": "Tell me more"}]},
        ],
    },
    {
        "name": "follow_up",
        "language": "es_MX",
        "status": "APPROVED",
        "category": "UTILITY",
        "components": [
            {
                "type": "BODY",
                "text": "Hola {{1}}, tenemos noticias sobre {{2}}. Responde aquí y seguimos.",
                "example": {"body_text": [["Lucía", "tu monstera"]]},
            }
        ],
    },
    {
        "name": "order_shipped",
        "language": "en_US",
        "status": "APPROVED",
        "category": "UTILITY",
        "parameter_format": "NAMED",
        "components": [
            {
                "type": "HEADER",
                "format": "TEXT",
                "text": "Order {{order_no}} is on its way",
                "example": {
                    "header_text_named_params": [{"param_name": "order_no", "example": "4821"}]
                },
            },
            {
                "type": "BODY",
                "text": "It should arrive on {{day}}. Someone needs to be there to receive it.",
                "example": {
                    "body_text_named_params": [{"param_name": "day", "example": "Tuesday"}]
                },
            },
            {"type": "FOOTER", "text": "Thank you for shopping with us"},
            {
                "type": "BUTTONS",
                "buttons": [{"type": "URL", "text": "Track", "url": "https://example.com/t/{{1}}"}],
            },
        ],
    },
    {
        "name": "spring_sale",
        "language": "en_US",
        "status": "PENDING",
        "category": "MARKETING",
        "components": [{"type": "BODY", "text": "Everything is 20% off this weekend."}],
    },
    {
        "name": "back_in_stock",
        "language": "en_US",
        "status": "APPROVED",
        "category": "MARKETING",
        "components": [
            {"type": "HEADER", "format": "IMAGE"},
            {
                "type": "BODY",
                "text": "Good news: {{1}} is back in stock. Shall we keep one for you?",
                "example": {"body_text": [["the 180 cm olive tree"]]},
            },
        ],
    },
]

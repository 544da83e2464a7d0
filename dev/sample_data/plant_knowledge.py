from baton.assistant.services.knowledge import EntryFields

PLANT_KNOWLEDGE: list[EntryFields] = [
    {
        "title": "Opening hours",
        "answer": "We are open 9:00 to 19:00 on weekdays, and 10:00 to 15:00 on weekends.",
        "questions": [
            "What time do you close today?",
            "What are your opening hours?",
            "Are you open on Sunday?",
            "When do you open?",
        ],
    },
    {
        "title": "Delivery zones",
        "answer": (
            "Yes, we deliver across Mexico City from Monday to Saturday, between 10:00 and 14:00. "
            "Delivery is free on orders over $600."
        ),
        "questions": [
            "Can you deliver on Saturday?",
            "Do you deliver?",
            "Do you deliver to Coyoacán?",
            "How much is delivery?",
        ],
    },
    {
        "title": "Monstera prices",
        "answer": "We have monsteras in medium ($520) and large ($890). Shall I reserve one?",
        "questions": ["Do you have monsteras in stock?", "How much is a large monstera?"],
    },
    {
        "title": "Olive trees",
        "answer": "We do. They come in 120 cm and 180 cm, and both like full sun.",
        "questions": ["Do you sell olive trees?", "What sizes do your olive trees come in?"],
    },
    {
        "title": "Returns",
        "answer": "You can return or exchange any plant within 14 days. Just bring your receipt.",
        "questions": ["Can I return a plant?", "What is your refund policy?", "Can I exchange it?"],
    },
    {
        "title": "Watering",
        "answer": "Water it once a week, when the top 3 cm of soil feel dry.",
        "questions": ["How often should I water my plant?", "How much water does a fern need?"],
    },
    {
        "title": "Payment methods",
        "answer": "We take cards, bank transfers and cash on delivery.",
        "questions": ["Can I pay by card?", "Do you accept bank transfers?", "How can I pay?"],
    },
    {
        "title": "Business orders",
        "answer": (
            "We would love to. Send us the quantities, sizes and delivery date, and we will "
            "prepare a quote within one working day."
        ),
        "questions": ["Could you quote planters for our office?", "Do you offer bulk discounts?"],
    },
    {
        "title": "Pet-safe plants",
        "answer": "Calatheas, Boston ferns and parlour palms are all safe for cats and dogs.",
        "questions": ["Which plants are safe for cats?", "Is it toxic to dogs?"],
    },
]

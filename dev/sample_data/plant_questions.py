"""A topic is the title of a knowledge entry, or a key of ANSWERS_WITHOUT_ENTRY."""

QUESTIONS_BY_TOPIC = {
    "Opening hours": [
        "What time do you close today?",
        "What time do you open tomorrow?",
        "Are you open today?",
        "Are you open on Sunday afternoon?",
        "When does the shop close?",
        "What are your hours on weekends?",
        "Opening hours please",
        "Are you still open?",
        "Until what time are you open?",
        "When do you open on Monday?",
        "What time do you close on Friday?",
        "Is the shop open now?",
        "How late are you open?",
    ],
    "Delivery zones": [
        "Do you deliver to Roma Norte?",
        "Is delivery free?",
        "Can you deliver on Monday morning?",
        "How much does delivery cost?",
        "Could it be delivered to my flat?",
        "Can you ship it to Polanco?",
        "Do you deliver on Saturdays?",
    ],
    "Monstera prices": [
        "How much is the medium monstera?",
        "Any monsteras left?",
        "What is the price of a big monstera?",
        "Do you have a monstera deliciosa?",
    ],
    "Olive trees": ["How tall are the olive trees?", "Do you have an olive tree for a balcony?"],
    "Returns": ["Can I get a refund?", "Can I exchange my fern?", "May I bring it back?"],
    "Watering": ["How often do I water a calathea?", "Should I water it every day?"],
    "Payment methods": ["Can I pay cash?", "Do you accept credit cards?", "Is a transfer OK?"],
    "Business orders": ["I need a quote for 30 desk plants", "Is there a bulk discount?"],
    "Pet-safe plants": ["Is a calathea safe for my dog?", "I need a plant that is safe for a cat"],
    "Gift cards": ["Do you sell gift cards?", "Do you have gift cards?"],
    "Workshops": ["Do you run workshops?", "Do you run any workshops for beginners?"],
    "Parking": ["Is there parking nearby?"],
    "Exports": ["Do you deliver to Canada?"],
    "Tools": ["How much is a watering can?"],
}

ANSWERS_WITHOUT_ENTRY = {
    "Gift cards": "Yes! Gift cards start at $200, and you can buy them at the counter.",
    "Workshops": "We run a repotting workshop on the first Saturday of each month, at 11:00.",
    "Parking": "There are three spaces for customers behind the shop.",
    "Exports": "Sorry, we cannot send plants abroad.",
    "Tools": "Our watering cans start at $180.",
}
